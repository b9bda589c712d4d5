import KeyRound from 'lucide-react-native/icons/key-round';
import UserPen from 'lucide-react-native/icons/user-pen';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, ListGroup, ListRow} from '../../../components/ui';
import type {User} from '../../../types/api';
import {DisplayNameSheet, PasswordSheet} from './AccountSheets';

export function AccountSection({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar name={user.displayName} size={52} />}
        />
        <ListRow
          icon={UserPen}
          title={t('settings.changeName')}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon={KeyRound}
          title={t('settings.changePassword')}
          onPress={() => setOpenSheet('password')}
        />
      </ListGroup>
      {openSheet === 'name' && (
        <DisplayNameSheet currentName={user.displayName} onClose={closeSheet} />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
