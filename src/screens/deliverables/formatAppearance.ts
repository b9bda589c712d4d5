import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type {IconComponent} from '../../components/ui';
import type {Tone} from '../../theme';
import type {DeliverableFormat} from '../../types/api';

export const FORMAT_APPEARANCE: Record<DeliverableFormat, {icon: IconComponent; tone: Tone}> = {
  pdf: {icon: FileImage, tone: 'info'},
  xlsx: {icon: FileSpreadsheet, tone: 'success'},
  kml: {icon: MapPinned, tone: 'warning'},
};
