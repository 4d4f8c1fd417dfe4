import i18next from 'i18next';
import { en } from '@/locales/en';
import './setup';

i18next.addResourceBundle('en', 'translation', en);
