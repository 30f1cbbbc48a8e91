const en = {};

const es: typeof en = {};

const pt: typeof en = {};

const de: typeof en = {};

export const history = {en, es, pt, de};
