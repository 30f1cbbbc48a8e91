const en = {};

const es: typeof en = {};

const pt: typeof en = {};

const de: typeof en = {};

export const tasks = {en, es, pt, de};
