import dayjs from 'dayjs';
import 'dayjs/locale/zh-tw';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {labels} from './labels';
import {notices, problems} from './problems';

const resources = {translation: {...labels, notices, problems}};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources;
  }
}

export type ProblemCode = keyof typeof problems;

dayjs.locale('zh-tw');
i18next.use(initReactI18next).init({
  lng: 'zh-TW',
  resources: {'zh-TW': resources},
  initAsync: false,
  // Nothing here is HTML, so a name with `<` or `&` is shown as it is.
  interpolation: {escapeValue: false},
});
