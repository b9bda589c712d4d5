import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import {v4 as createUuid} from 'uuid';
import type {FieldType} from '../../types/api';
import type {IconComponent} from '../ui';

export const FIELD_TYPE_ICONS: Record<FieldType, IconComponent> = {
  list: List,
  number: Hash,
  text: Type,
  photo: Camera,
  coordinates: MapPin,
  multiList: ListChecks,
  date: Calendar,
  time: Clock,
  signature: Signature,
};

/** The most used types come first. */
export const FIELD_TYPES = Object.keys(FIELD_TYPE_ICONS) as FieldType[];

/** Shorter than a UUID, because every record repeats its keys. The last group is fully random. */
export function createFieldKey(): string {
  return `f${createUuid().slice(-12)}`;
}
