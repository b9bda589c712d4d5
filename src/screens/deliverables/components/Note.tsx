import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Row, type IconComponent} from '../../../components/ui';
import type {Tone} from '../../../theme';

interface NoteProps {
  icon: IconComponent;
  text: string;
  tone?: Tone;
}

/** One fact about a deliverable. */
export function Note({icon, text, tone = 'warning'}: NoteProps): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon icon={icon} size={16} tone={tone} />
      </View>
      <AppText tone={tone === 'danger' ? tone : undefined} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: {marginTop: 2},
  text: {flex: 1},
});
