import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PasteButton} from '../../../components/editors/PasteButton';
import {
  AppText,
  Button,
  Card,
  Footer,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  TextField,
  TopBar,
} from '../../../components/ui';
import {isBlank} from '../../../domain/text';
import {createStylesHook} from '../../../theme';

interface ImportTextStepProps {
  catalogName: string;
  text: string;
  onChangeText: (text: string) => void;
  onPreview: () => void;
  onClose: () => void;
}

export function ImportTextStep({
  catalogName,
  text,
  onChangeText,
  onPreview,
  onClose,
}: ImportTextStepProps): ReactElement {
  const {t} = useTranslation();
  const [isErrorShown, setIsErrorShown] = useState(false);

  function previewPastedText(pastedText: string) {
    onChangeText(pastedText);
    onPreview();
  }

  return (
    <Screen
      footer={
        <Footer>
          <Button
            size="large"
            label={t('catalogs.import.preview')}
            onPress={() => (isBlank(text) ? setIsErrorShown(true) : onPreview())}
          />
        </Footer>
      }
    >
      <TopBar title={t('catalogs.import.title')} subtitle={catalogName} onClose={onClose} />
      <ScrollContent>
        <Card>
          <SectionHeader
            title={t('catalogs.import.heading')}
            caption={t('catalogs.import.instructions')}
          />
          <ExampleTable />
          <PasteButton onPaste={previewPastedText} />
        </Card>
        <Card>
          <TextField
            label={t('catalogs.import.text')}
            placeholder={`D01, ${t('catalogs.import.example.firstLabel')}`}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            error={isErrorShown && isBlank(text) ? t('catalogs.import.textRequired') : undefined}
            onChangeText={onChangeText}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function ExampleTable(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const rows = [
    [t('catalogs.item.code'), t('catalogs.item.label')],
    ['D01', t('catalogs.import.example.firstLabel')],
    ['D02', t('catalogs.import.example.secondLabel')],
  ];
  return (
    <View aria-hidden style={styles.table}>
      {rows.map(([code, label], index) => {
        const variant = index === 0 ? 'label' : 'body';
        return (
          <Row key={code} align="stretch" style={index === 0 ? styles.header : styles.row}>
            <AppText variant={variant} style={[styles.cell, styles.codeCell]}>
              {code}
            </AppText>
            <AppText variant={variant} style={[styles.cell, styles.labelCell]}>
              {label}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing, tones}) => ({
  table: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.surface,
  },
  header: {gap: 0, backgroundColor: tones.success.background},
  row: {gap: 0, borderTopWidth: 1, borderTopColor: tones.neutral.border},
  cell: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  codeCell: {flex: 1, borderRightWidth: 1, borderRightColor: tones.neutral.border},
  labelCell: {flex: 2},
}));
