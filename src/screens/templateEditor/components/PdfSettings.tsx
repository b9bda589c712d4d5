import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PdfThumbnail} from '../../../components/editors/PdfThumbnail';
import {
  AppText,
  Card,
  Field,
  Row,
  ScrollContent,
  Stack,
  Stepper,
  Touchable,
} from '../../../components/ui';
import {createStylesHook} from '../../../theme';
import type {PdfLayout, Template} from '../../../types/api';
import {useSaveSettings} from '../useTemplateActions';

const LAYOUTS: PdfLayout[] = ['table', 'card', 'photoSheet'];
const MAX_PHOTOS_PER_PAGE = 6;

export function PdfSettings({template}: {template: Template}): ReactElement {
  const {pdfLayout, photosPerPage} = template;
  const styles = useStyles();
  const {t} = useTranslation();
  const saveSettings = useSaveSettings(template.id);
  const layoutName = t(`templates.pdf.layouts.${pdfLayout}.name`);
  return (
    <ScrollContent>
      <Card>
        <Field
          label={t('templates.pdf.layout')}
          hint={t(`templates.pdf.layouts.${pdfLayout}.description`)}
        >
          <Row role="radiogroup" aria-label={t('templates.pdf.layout')} align="stretch">
            {LAYOUTS.map(layout => (
              <Touchable
                key={layout}
                role="radio"
                aria-checked={layout === pdfLayout}
                onPress={() => saveSettings({pdfLayout: layout})}
                style={[styles.tile, layout === pdfLayout && styles.selected]}
              >
                <PdfThumbnail layout={layout} photosPerPage={photosPerPage} width={56} />
                <AppText
                  variant="label"
                  color={layout === pdfLayout ? 'accent' : 'text'}
                  align="center"
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`templates.pdf.layouts.${layout}.name`)}
                </AppText>
              </Touchable>
            ))}
          </Row>
        </Field>
        <Stepper
          label={t('templates.pdf.photosPerPage')}
          value={photosPerPage}
          min={1}
          max={MAX_PHOTOS_PER_PAGE}
          onChange={value => saveSettings({photosPerPage: value})}
        />
      </Card>
      <Stack gap="sm" align="center">
        <Stack
          accessible
          role="img"
          aria-label={t('templates.pdf.thumbnail', {layout: layoutName, photosPerPage})}
        >
          <PdfThumbnail layout={pdfLayout} photosPerPage={photosPerPage} width={136} />
        </Stack>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('templates.pdf.note')}
        </AppText>
      </Stack>
    </ScrollContent>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.inputFill,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));
