import {algs} from './parts/algs';
import {cubes} from './parts/cubes';
import {detail} from './parts/detail';
import {history} from './parts/history';
import {lead} from './parts/lead';
import {native} from './parts/native';
import {sync} from './parts/sync';
import {tasks} from './parts/tasks';

export const LOCALES = {
  en: {
    ...lead.en,
    ...detail.en,
    ...history.en,
    ...cubes.en,
    ...native.en,
    ...sync.en,
    ...algs.en,
    ...tasks.en,
  },
  es: {
    ...lead.es,
    ...detail.es,
    ...history.es,
    ...cubes.es,
    ...native.es,
    ...sync.es,
    ...algs.es,
    ...tasks.es,
  },
  pt: {
    ...lead.pt,
    ...detail.pt,
    ...history.pt,
    ...cubes.pt,
    ...native.pt,
    ...sync.pt,
    ...algs.pt,
    ...tasks.pt,
  },
  de: {
    ...lead.de,
    ...detail.de,
    ...history.de,
    ...cubes.de,
    ...native.de,
    ...sync.de,
    ...algs.de,
    ...tasks.de,
  },
};

export type Translations = typeof LOCALES.en;
