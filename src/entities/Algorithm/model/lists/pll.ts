import type {CaseRow} from '../types';

// A closing turn of U is written out where the usual arrows of the case need it.
export const PLL_ROWS: readonly CaseRow[] = [
  ['H', 'edgesOnly', 'M2 U M2 U2 M2 U M2'],
  ['Ua', 'edgesOnly', "M2 U M U2 M' U M2"],
  ['Ub', 'edgesOnly', "M2 U' M U2 M' U' M2"],
  ['Z', 'edgesOnly', "M' U M2 U M2 U M' U2 M2 U'"],
  ['Aa', 'cornersOnly', "x R' U R' D2 R U' R' D2 R2 x'"],
  ['Ab', 'cornersOnly', "x R2 D2 R U R' D2 R U' R x'"],
  ['E', 'cornersOnly', "x' R U' R' D R U R' D' R U R' D R U' R' D' x"],
  ['F', 'adjacentSwap', "R' U' F' R U R' U' R' F R2 U' R' U' R U R' U R"],
  ['Ja', 'adjacentSwap', "x R2 F R F' R U2 r' U r U2 x'"],
  ['Jb', 'adjacentSwap', "R U R' F' R U R' U' R' F R2 U' R' U'"],
  ['Ra', 'adjacentSwap', "R U' R' U' R U R D R' U' R D' R' U2 R' U'"],
  ['Rb', 'adjacentSwap', "R2 F R U R U' R' F' R U2 R' U2 R U"],
  ['T', 'adjacentSwap', "R U R' U' R' F R2 U' R' U' R U R' F'"],
  [
    'Na',
    'diagonalSwap',
    "R U R' U R U R' F' R U R' U' R' F R2 U' R' U2 R U' R'",
  ],
  ['Nb', 'diagonalSwap', "R' U R U' R' F' U' F R U R' F R' F' R U' R"],
  ['V', 'diagonalSwap', "R' U R' U' y R' F' R2 U' R' U R' F R F"],
  ['Y', 'diagonalSwap', "F R U' R' U' R U R' F' R U R' U' R' F R F'"],
  ['Ga', 'doubleCycle', "R2 U R' U R' U' R U' R2 U' D R' U R D' U"],
  ['Gb', 'doubleCycle', "R' U' R U D' R2 U R' U R U' R U' R2 D U'"],
  ['Gc', 'doubleCycle', "R2 U' R U' R U R' U R2 U D' R U' R' D U'"],
  ['Gd', 'doubleCycle', "R U R' U' D R2 U' R U' R' U R' U R2 D' U"],
];
