import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PdfThumbnail} from '../../../components/editors/PdfThumbnail';
import {
  AppText,
  Card,
  Row,
  ScrollContent,
  SectionHeader,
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
        <Row gap="lg">
          <Stack
            accessible
            role="img"
            aria-label={t('templates.pdf.thumbnail', {layout: layoutName, photosPerPage})}
          >
            <PdfThumbnail layout={pdfLayout} photosPerPage={photosPerPage} width={136} />
          </Stack>
          <Stack fill gap="sm">
            <SectionHeader
              title={layoutName}
              caption={t(`templates.pdf.layouts.${pdfLayout}.description`)}
            />
            <AppText variant="caption" color="textSecondary">
              {t('templates.pdf.note')}
            </AppText>
          </Stack>
        </Row>
      </Card>
      <Card>
        <Stack gap="sm">
          <AppText variant="label" color="heading">
            {t('templates.pdf.layout')}
          </AppText>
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
        </Stack>
        <Stepper
          label={t('templates.pdf.photosPerPage')}
          value={photosPerPage}
          min={1}
          max={MAX_PHOTOS_PER_PAGE}
          onChange={value => saveSettings({photosPerPage: value})}
        />
      </Card>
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
