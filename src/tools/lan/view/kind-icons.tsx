import Cctv from 'lucide-react-native/icons/cctv';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Printer from 'lucide-react-native/icons/printer';
import Router from 'lucide-react-native/icons/router';
import Speaker from 'lucide-react-native/icons/speaker';
import Tablet from 'lucide-react-native/icons/tablet';
import Tv from 'lucide-react-native/icons/tv';
import type { IconSource } from '../../../ui/icon';
import type { DeviceKind } from '../result';

export const KIND_ICONS: Record<DeviceKind, IconSource> = {
  router: Router,
  phone: 'smartphone',
  tablet: Tablet,
  computer: Laptop,
  printer: Printer,
  tv: Tv,
  speaker: Speaker,
  storage: HardDrive,
  camera: Cctv,
  console: Gamepad2,
  'smart-home': Lightbulb,
  unknown: CircleQuestionMark,
};
