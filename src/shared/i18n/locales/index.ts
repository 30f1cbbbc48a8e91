import type {Language} from '../languages';
import {de} from './de';
import {en, type Translations} from './en';
import {es} from './es';
import {pt} from './pt';

export type {Translations};

export const LOCALES: Record<Language, Translations> = {en, es, pt, de};
