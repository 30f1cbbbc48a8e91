const en = {};

const es: typeof en = {};

const pt: typeof en = {};

const de: typeof en = {};

export const detail = {en, es, pt, de};
