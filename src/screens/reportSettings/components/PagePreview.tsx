import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {AppText, Row, Stack} from '../../../components/ui';
import {
  toReportSettings,
  type ReportOptions,
  type ReportTexts,
} from '../../../domain/reportSettingsForm';
import {useImageUri} from '../../../redux';
import {createStylesHook, lightTheme} from '../../../theme';
import type {Project} from '../../../types/api';

interface PagePreviewProps {
  project: Project;
  control: Control<ReportTexts>;
  options: ReportOptions;
}

const PARTIES = ['contractor', 'client'] as const;

/** A sketch of the PDF's first page in the report's language, which follows the form. */
export function PagePreview({project, control, options}: PagePreviewProps): ReactElement {
  const styles = useStyles();
  const {t, i18n} = useTranslation();
  const texts = useWatch({control, compute: (values: ReportTexts) => values});
  const settings = toReportSettings(texts, options);
  const translateReport = i18n.getFixedT(options.language);

  return (
    <View accessible role="img" aria-label={t('reportSettings.preview')} style={styles.page}>
      <Row style={styles.header}>
        <Logo remoteKey={project.contractorLogoKey} />
        <Stack fill>
          <PageText isStrong text={project.name} />
          <PageText
            text={translateReport('projects.contract', {contractNumber: project.contractNumber})}
          />
        </Stack>
        <Logo remoteKey={project.clientLogoKey} />
      </Row>
      <AppText variant="sectionTitle" color="ink" maxFontSizeMultiplier={1}>
        {translateReport('reportSettings.reportTitle')}
      </AppText>
      <Stack gap="xs">
        {PARTIES.map(party => (
          <Row key={party}>
            <View style={styles.factLabel}>
              <PageText text={translateReport(`reportSettings.${party}.title`)} />
            </View>
            <Stack fill>
              <PageText isStrong text={settings[`${party}Name`]} />
            </Stack>
          </Row>
        ))}
      </Stack>
      {settings.signOffs.length > 0 && (
        <Row gap="md" align="flex-start" justify="center">
          {settings.signOffs.map(({role, name, title}) => (
            <Stack key={role} align="center" style={styles.signOff}>
              <PageText text={translateReport(`reportSettings.signOff.roles.${role}`)} />
              {name !== '' && <PageText isStrong text={name} />}
              {title !== '' && <PageText text={title} />}
            </Stack>
          ))}
        </Row>
      )}
    </View>
  );
}

/** Empty text is drawn as a bar, so that the page keeps its shape. */
function PageText({text, isStrong}: {text: string; isStrong?: boolean}): ReactElement {
  const styles = useStyles();
  if (text === '') {
    return <View style={styles.emptyText} />;
  }
  return (
    <AppText
      variant={isStrong ? 'captionStrong' : 'caption'}
      color="ink"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[styles.text, !isStrong && styles.secondaryText]}
    >
      {text}
    </AppText>
  );
}

function Logo({remoteKey}: {remoteKey?: string}): ReactElement | null {
  const styles = useStyles();
  const {uri} = useImageUri({remoteKey}, 'full');
  return uri ? <Image source={{uri}} resizeMode="contain" style={styles.logo} /> : null;
}

// Paper looks the same in both themes.
const {colors, tones} = lightTheme;

const useStyles = createStylesHook(({radii, shadows, spacing}) => ({
  page: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
  header: {paddingBottom: spacing.sm, borderBottomWidth: 1.5, borderBottomColor: colors.primary},
  logo: {width: 56, height: 32},
  factLabel: {width: 72},
  text: {maxWidth: '100%'},
  secondaryText: {color: colors.textSecondary},
  emptyText: {width: '55%', height: 6, borderRadius: 3, backgroundColor: colors.skeleton},
  signOff: {
    flex: 1,
    maxWidth: '50%',
    marginTop: spacing.xxl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.ink,
  },
}));
