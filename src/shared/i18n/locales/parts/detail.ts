const en = {
  cube: {
    picture: 'The cube’s stickers',
    colours: {
      white: 'White',
      yellow: 'Yellow',
      green: 'Green',
      blue: 'Blue',
      red: 'Red',
      orange: 'Orange',
    },
    keys: {
      keypad: 'Move keypad',
      keyboard: 'Phone keyboard',
      paste: 'Paste',
      left: 'Cursor left',
      right: 'Cursor right',
      newLine: 'New line',
      done: 'Hide keypad',
      erase: 'Erase move',
      wide: 'w, wide turn',
      double: '2, half turn',
      prime: 'Prime, anticlockwise',
    },
    nothingToPaste: 'Nothing to paste. Copy some moves first.',
    onLine: 'Line {{line}}: {{message}}',
    errors: {
      unknownToken: '“{{token}}” is not a move. Start a comment with //.',
      unclosedBracket: '“{{token}}” is never closed.',
      unmatchedBracket: '“{{token}}” has no opening bracket to match.',
      misplacedSeparator:
        '“{{token}}” belongs once inside square brackets, as in [R, U].',
      ambiguousRepeat:
        '“{{token}}” could be a repeat or a rotation. Write (R U)2 to repeat, or put a space before a rotation.',
      badTimestamp:
        '“{{token}}”: a timestamp is whole milliseconds on a single move, as in R@1200.',
      tooLong: 'The text is over {{limit}} characters.',
      tooManyMoves: 'That makes more than {{limit}} moves.',
      tooDeep: 'Brackets can be nested {{limit}} deep at most.',
      tooManyRepeats: '“{{token}}” repeats more than {{limit}} times.',
    },
  },
};

const es: typeof en = {
  cube: {
    picture: 'Las pegatinas del cubo',
    colours: {
      white: 'Blanco',
      yellow: 'Amarillo',
      green: 'Verde',
      blue: 'Azul',
      red: 'Rojo',
      orange: 'Naranja',
    },
    keys: {
      keypad: 'Teclado de movimientos',
      keyboard: 'Teclado del teléfono',
      paste: 'Pegar',
      left: 'Cursor a la izquierda',
      right: 'Cursor a la derecha',
      newLine: 'Nueva línea',
      done: 'Ocultar teclado',
      erase: 'Borrar movimiento',
      wide: 'w, giro de dos capas',
      double: '2, giro doble',
      prime: 'Prima, antihorario',
    },
    nothingToPaste: 'No hay nada que pegar. Copia antes unos movimientos.',
    onLine: 'Línea {{line}}: {{message}}',
    errors: {
      unknownToken:
        '«{{token}}» no es un movimiento. Los comentarios empiezan con //.',
      unclosedBracket: 'Falta cerrar «{{token}}».',
      unmatchedBracket: 'A «{{token}}» le falta su signo de apertura.',
      misplacedSeparator:
        '«{{token}}» va una sola vez entre corchetes, como en [R, U].',
      ambiguousRepeat:
        '«{{token}}» puede ser una repetición o una rotación. Escribe (R U)2 para repetir, o deja un espacio antes de la rotación.',
      badTimestamp:
        '«{{token}}»: una marca de tiempo va en milisegundos enteros y en un solo movimiento, como R@1200.',
      tooLong: 'El texto supera los {{limit}} caracteres.',
      tooManyMoves: 'Son más de {{limit}} movimientos.',
      tooDeep: 'Los paréntesis admiten {{limit}} niveles como máximo.',
      tooManyRepeats: '«{{token}}» se repite más de {{limit}} veces.',
    },
  },
};

const pt: typeof en = {
  cube: {
    picture: 'Os adesivos do cubo',
    colours: {
      white: 'Branco',
      yellow: 'Amarelo',
      green: 'Verde',
      blue: 'Azul',
      red: 'Vermelho',
      orange: 'Laranja',
    },
    keys: {
      keypad: 'Teclado de movimentos',
      keyboard: 'Teclado do celular',
      paste: 'Colar',
      left: 'Cursor para a esquerda',
      right: 'Cursor para a direita',
      newLine: 'Nova linha',
      done: 'Ocultar teclado',
      erase: 'Apagar movimento',
      wide: 'w, giro de duas camadas',
      double: '2, giro duplo',
      prime: 'Linha, anti-horário',
    },
    nothingToPaste: 'Não há nada para colar. Copie alguns movimentos antes.',
    onLine: 'Linha {{line}}: {{message}}',
    errors: {
      unknownToken:
        '“{{token}}” não é um movimento. Comentários começam com //.',
      unclosedBracket: 'Falta fechar “{{token}}”.',
      unmatchedBracket: '“{{token}}” não tem uma abertura correspondente.',
      misplacedSeparator:
        '“{{token}}” vai uma só vez entre colchetes, como em [R, U].',
      ambiguousRepeat:
        '“{{token}}” pode ser uma repetição ou uma rotação. Escreva (R U)2 para repetir, ou deixe um espaço antes da rotação.',
      badTimestamp:
        '“{{token}}”: uma marca de tempo vai em milissegundos inteiros e em um só movimento, como R@1200.',
      tooLong: 'O texto passa de {{limit}} caracteres.',
      tooManyMoves: 'São mais de {{limit}} movimentos.',
      tooDeep: 'Os parênteses aceitam no máximo {{limit}} níveis.',
      tooManyRepeats: '“{{token}}” se repete mais de {{limit}} vezes.',
    },
  },
};

const de: typeof en = {
  cube: {
    picture: 'Die Sticker des Würfels',
    colours: {
      white: 'Weiß',
      yellow: 'Gelb',
      green: 'Grün',
      blue: 'Blau',
      red: 'Rot',
      orange: 'Orange',
    },
    keys: {
      keypad: 'Zugtastatur',
      keyboard: 'Handytastatur',
      paste: 'Einfügen',
      left: 'Cursor nach links',
      right: 'Cursor nach rechts',
      newLine: 'Neue Zeile',
      done: 'Tastatur ausblenden',
      erase: 'Zug entfernen',
      wide: 'w, breiter Zug',
      double: '2, halbe Drehung',
      prime: 'Strich, gegen den Uhrzeigersinn',
    },
    nothingToPaste: 'Nichts zum Einfügen. Kopiere zuerst Züge.',
    onLine: 'Zeile {{line}}: {{message}}',
    errors: {
      unknownToken: '„{{token}}“ ist kein Zug. Kommentare beginnen mit //.',
      unclosedBracket: '„{{token}}“ wird nicht geschlossen.',
      unmatchedBracket: 'Zu „{{token}}“ fehlt die passende öffnende Klammer.',
      misplacedSeparator:
        '„{{token}}“ gehört genau einmal in eckige Klammern, wie in [R, U].',
      ambiguousRepeat:
        '„{{token}}“ kann Wiederholung oder Rotation sein. Schreibe (R U)2 zum Wiederholen oder setze ein Leerzeichen vor die Rotation.',
      badTimestamp:
        '„{{token}}“: Ein Zeitstempel steht in ganzen Millisekunden an einem einzelnen Zug, wie R@1200.',
      tooLong: 'Der Text hat mehr als {{limit}} Zeichen.',
      tooManyMoves: 'Das sind mehr als {{limit}} Züge.',
      tooDeep: 'Klammern dürfen höchstens {{limit}} Ebenen tief sein.',
      tooManyRepeats: '„{{token}}“ wiederholt mehr als {{limit}}-mal.',
    },
  },
};

export const detail = {en, es, pt, de};
