import type {DevicePlatform} from '../../services';
import {DesktopIcon, type Icon, PhoneIcon, TabletIcon, WebIcon} from '../icons';

export const PLATFORM_ICONS: Record<DevicePlatform, Icon> = {
  phone: PhoneIcon,
  tablet: TabletIcon,
  desktop: DesktopIcon,
  web: WebIcon,
};
