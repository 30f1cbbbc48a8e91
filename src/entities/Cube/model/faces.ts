/** In the order of a facelet string. Opposite faces are three apart. */
export const FACES = ['U', 'R', 'F', 'D', 'L', 'B'] as const;
export type Face = (typeof FACES)[number];

export const COLOURS = [
  'white',
  'red',
  'green',
  'yellow',
  'orange',
  'blue',
] as const;
export type Colour = (typeof COLOURS)[number];

/** With the cube held as for scrambling: white on top, green in front. */
export function colourOf(face: Face): Colour {
  return COLOURS[FACES.indexOf(face)];
}

export function faceOf(colour: Colour): Face {
  return FACES[COLOURS.indexOf(colour)];
}

export function oppositeFace(face: Face): Face {
  return FACES[(FACES.indexOf(face) + 3) % 6];
}
