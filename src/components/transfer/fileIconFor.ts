import {
  DocumentIcon,
  FileIcon,
  type Icon,
  ImageIcon,
  TextIcon,
  VideoIcon,
} from '../icons';

const ICONS: [prefix: string, icon: Icon][] = [
  ['image/', ImageIcon],
  ['video/', VideoIcon],
  ['text/', TextIcon],
  ['application/pdf', DocumentIcon],
];

export function fileIconFor(mimeType: string): Icon {
  return ICONS.find(([prefix]) => mimeType.startsWith(prefix))?.[1] ?? FileIcon;
}
