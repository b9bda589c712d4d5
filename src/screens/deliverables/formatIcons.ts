import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type {IconComponent} from '../../components/ui';
import type {DeliverableFormat} from '../../types/api';

export const FORMAT_ICONS: Record<DeliverableFormat, IconComponent> = {
  pdf: FileImage,
  xlsx: FileSpreadsheet,
  kml: MapPinned,
};
