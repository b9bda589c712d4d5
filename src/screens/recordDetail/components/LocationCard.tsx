import Crosshair from 'lucide-react-native/icons/crosshair';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LabeledValue, ValueGrid} from '../../../components/records/LabeledValue';
import {Card, SectionHeader} from '../../../components/ui';
import {formatPosition} from '../../../domain/coordinates';
import {formatKilometerPoint} from '../../../domain/kilometerPoint';
import type {SectionProps} from '../sectionProps';
import {MiniMap} from './MiniMap';

export function LocationCard({record, fields}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {lat, lng, km, kmEnd, linearReference: reference} = record;
  const formatKm = (value: number) =>
    t('common.kilometerPoint', {value: formatKilometerPoint(value)});

  return (
    <Card>
      <SectionHeader title={t('review.location.title')} />
      {lat !== undefined && lng !== undefined && <MiniMap record={record} position={{lat, lng}} />}
      <ValueGrid>
        <LabeledValue
          label={t('form.km.km')}
          value={km === undefined ? undefined : formatKm(km)}
          note={reference?.isKmAutomatic ? {icon: Route, text: t('form.km.automatic')} : undefined}
        />
        {kmEnd !== undefined && <LabeledValue label={t('form.km.kmEnd')} value={formatKm(kmEnd)} />}
        {reference?.side && (
          <LabeledValue
            label={t('review.location.side')}
            value={t(`review.location.sides.${reference.side}`)}
          />
        )}
        {reference && (
          <LabeledValue
            label={t('review.location.offset')}
            value={t('review.location.meters', {meters: Math.round(reference.offsetMeters)})}
          />
        )}
        {fields
          .filter(field => field.type === 'coordinates')
          .map(({key, label}) => {
            const position = record.values[key]?.position;
            const meters = position?.accuracyMeters;
            return (
              <LabeledValue
                key={key}
                label={label}
                value={position && formatPosition(position)}
                note={
                  meters === undefined
                    ? undefined
                    : {
                        icon: Crosshair,
                        text: t('form.location.accuracy', {meters: Math.ceil(meters)}),
                      }
                }
              />
            );
          })}
      </ValueGrid>
    </Card>
  );
}
