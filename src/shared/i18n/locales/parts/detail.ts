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
    tooMuchToPaste: 'That is too much text. Copy only the moves.',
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
  reconstruction: {
    title: 'Reconstruction',
    scramble: 'Scramble',
    inspection: 'Inspection',
    phases: {
      cross: 'Cross',
      f2l: 'F2L',
      f2l1: 'F2L 1',
      f2l2: 'F2L 2',
      f2l3: 'F2L 3',
      f2l4: 'F2L 4',
      oll: 'OLL',
      pll: 'PLL',
    },
    shortPhases: {
      cross: 'C',
      f2l1: '1',
      f2l2: '2',
      f2l3: '3',
      f2l4: '4',
      oll: 'OLL',
      pll: 'PLL',
    },
    cases: {
      oll: 'Case {{code}}',
      pll: '{{code}} perm',
      skip: 'Skip',
      unfinished: 'Unfinished',
    },
    solvedWith: {
      cross: 'Solved with the cross',
      pair: 'Solved with the pair before',
    },
    pace: '{{stm}} STM · {{tps}} TPS',
    stageShare: '{{stage}} {{percent}}%',
    recognitionAndExecution:
      'Recognition {{recognition}} · Execution {{execution}}',
    jumpHint: 'Moves the cube to the start of this phase',
    solved: 'Solved',
    notSolved: 'Not solved',
    unsolved: 'Unfinished: these moves don’t solve the cube.',
    notCfop: 'This is not a CFOP solve, so the phases don’t apply.',
    otherStart: 'The cube did not start from this scramble.',
    edit: 'Edit moves',
    share: 'Share reconstruction',
    shareFailed: 'That could not be shared. Try again.',
    timeSources: {
      estimated: '≈ Estimated from each phase’s share of the turns',
      typed: 'Phase times as you entered them',
    },
    splits: {
      open: {
        estimated: 'Enter splits',
        typed: 'Edit splits',
      },
      title: 'Split times',
      help: 'How many seconds did each phase take?',
      rest: '{{phase}} takes the rest: {{rest}} of {{total}}',
      notATime: 'Enter seconds, like 1.25',
      overTotal: 'Too long for a solve of {{total}}',
      remove: 'Remove my splits',
    },
    player: {
      play: 'Play',
      pause: 'Pause',
      back: 'Previous move',
      forward: 'Next move',
      speed: 'Speed: {{speed}}×',
      position: 'Moves played',
      progress: '{{made}} of {{total}}',
      enlarge: 'Large cube with all its faces',
    },
  },
  solveDetail: {
    sources: {
      stackmat: 'Stack timer',
      smartcube: 'Smart cube',
      typed: 'Typed in',
      imported: 'Imported',
    },
    comment: 'Comment',
    commentLabel: 'Your note on this solve',
    addComment: 'Add a comment',
    unstarted:
      'Inspection reached 17 seconds before the solve began, so it is a DNF with no time.',
    incomplete:
      'Incomplete: the cube disconnected or missed turns, so some moves are missing.',
    notCounted: 'The solve counts toward no average, best or challenge.',
    noMoves:
      'Enter the moves you made to see your cross, pairs and last layer, and to replay the solve.',
    noScramble: 'This solve has no 3×3 scramble, so it can’t be reconstructed.',
    enterMoves: 'Enter moves',
    crossSolver: 'The shortest crosses for this scramble',
    delete: 'Delete solve',
  },
  editor: {
    moves: 'Your moves',
    placeholder:
      'Start from white on top and green in front, with any rotation first.',
    keepEditing: 'Keep editing',
    unfinished: {
      title: 'The cube is not solved',
      message:
        'That is usual for a +2 or a DNF. You can save these moves now and add to them later.',
      confirm: 'Save as unfinished',
    },
    remove: {
      title: 'Remove the reconstruction?',
      message:
        'Its moves and split times will be deleted. The solve and its time stay.',
      confirm: 'Remove',
    },
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you typed is not saved yet.',
    discard: 'Discard',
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
    tooMuchToPaste: 'Es demasiado texto. Copia solo los movimientos.',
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
  reconstruction: {
    title: 'Reconstrucción',
    scramble: 'Mezcla',
    inspection: 'Inspección',
    phases: {
      cross: 'Cruz',
      f2l: 'F2L',
      f2l1: 'F2L 1',
      f2l2: 'F2L 2',
      f2l3: 'F2L 3',
      f2l4: 'F2L 4',
      oll: 'OLL',
      pll: 'PLL',
    },
    shortPhases: {
      cross: 'C',
      f2l1: '1',
      f2l2: '2',
      f2l3: '3',
      f2l4: '4',
      oll: 'OLL',
      pll: 'PLL',
    },
    cases: {
      oll: 'Caso {{code}}',
      pll: 'Perm {{code}}',
      skip: 'Skip',
      unfinished: 'Sin terminar',
    },
    solvedWith: {
      cross: 'Resuelto con la cruz',
      pair: 'Resuelto con el par anterior',
    },
    pace: '{{stm}} STM · {{tps}} TPS',
    stageShare: '{{stage}} {{percent}} %',
    recognitionAndExecution:
      'Reconocimiento {{recognition}} · Ejecución {{execution}}',
    jumpHint: 'Lleva el cubo al inicio de esta fase',
    solved: 'Resuelto',
    notSolved: 'Sin resolver',
    unsolved: 'Sin terminar: estos movimientos no resuelven el cubo.',
    notCfop: 'Esta resolución no es CFOP, así que las fases no se aplican.',
    otherStart: 'El cubo no partió de esta mezcla.',
    edit: 'Editar movimientos',
    share: 'Compartir reconstrucción',
    shareFailed: 'No se pudo compartir. Inténtalo de nuevo.',
    timeSources: {
      estimated: '≈ Estimado según los giros de cada fase',
      typed: 'Tiempos de fase que introdujiste',
    },
    splits: {
      open: {
        estimated: 'Añadir parciales',
        typed: 'Editar parciales',
      },
      title: 'Tiempos parciales',
      help: '¿Cuántos segundos duró cada fase?',
      rest: 'El resto es para {{phase}}: {{rest}} de {{total}}',
      notATime: 'Escribe segundos, como 1.25',
      overTotal: 'Demasiado para un total de {{total}}',
      remove: 'Quitar mis parciales',
    },
    player: {
      play: 'Reproducir',
      pause: 'Pausar',
      back: 'Movimiento anterior',
      forward: 'Movimiento siguiente',
      speed: 'Velocidad: {{speed}}×',
      position: 'Movimientos reproducidos',
      progress: '{{made}} de {{total}}',
      enlarge: 'Cubo grande con todas sus caras',
    },
  },
  solveDetail: {
    sources: {
      stackmat: 'Cronómetro Stack',
      smartcube: 'Cubo inteligente',
      typed: 'Introducido a mano',
      imported: 'Importada',
    },
    comment: 'Comentario',
    commentLabel: 'Tu nota sobre esta resolución',
    addComment: 'Añadir un comentario',
    unstarted:
      'La inspección llegó a 17 segundos antes de empezar, así que es un DNF sin tiempo.',
    incomplete:
      'Incompleta: el cubo se desconectó o perdió giros, así que faltan movimientos.',
    notCounted: 'La resolución no cuenta para medias, récords ni retos.',
    noMoves:
      'Introduce tus movimientos para ver la cruz, los pares y la última capa, y reproducir la resolución.',
    noScramble:
      'Esta resolución no tiene una mezcla de 3×3, así que no se puede reconstruir.',
    enterMoves: 'Introducir movimientos',
    crossSolver: 'Las cruces más cortas de esta mezcla',
    delete: 'Eliminar resolución',
  },
  editor: {
    moves: 'Tus movimientos',
    placeholder:
      'Parte de blanco arriba y verde al frente, con las rotaciones primero.',
    keepEditing: 'Seguir editando',
    unfinished: {
      title: 'El cubo no está resuelto',
      message:
        'Es lo normal en un +2 o un DNF. Puedes guardar estos movimientos y completarlos después.',
      confirm: 'Guardar sin terminar',
    },
    remove: {
      title: '¿Quitar la reconstrucción?',
      message:
        'Se eliminarán sus movimientos y parciales. La resolución y su tiempo se conservan.',
      confirm: 'Quitar',
    },
  },
  unsaved: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste aún no se ha guardado.',
    discard: 'Descartar',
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
    tooMuchToPaste: 'É texto demais. Copie só os movimentos.',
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
  reconstruction: {
    title: 'Reconstrução',
    scramble: 'Embaralhamento',
    inspection: 'Inspeção',
    phases: {
      cross: 'Cruz',
      f2l: 'F2L',
      f2l1: 'F2L 1',
      f2l2: 'F2L 2',
      f2l3: 'F2L 3',
      f2l4: 'F2L 4',
      oll: 'OLL',
      pll: 'PLL',
    },
    shortPhases: {
      cross: 'C',
      f2l1: '1',
      f2l2: '2',
      f2l3: '3',
      f2l4: '4',
      oll: 'OLL',
      pll: 'PLL',
    },
    cases: {
      oll: 'Caso {{code}}',
      pll: 'Perm {{code}}',
      skip: 'Skip',
      unfinished: 'Não concluído',
    },
    solvedWith: {
      cross: 'Resolvido com a cruz',
      pair: 'Resolvido com o par anterior',
    },
    pace: '{{stm}} STM · {{tps}} TPS',
    stageShare: '{{stage}} {{percent}}%',
    recognitionAndExecution:
      'Reconhecimento {{recognition}} · Execução {{execution}}',
    jumpHint: 'Leva o cubo ao início desta fase',
    solved: 'Resolvido',
    notSolved: 'Não resolvido',
    unsolved: 'Não concluído: estes movimentos não resolvem o cubo.',
    notCfop: 'Este solve não é CFOP, então as fases não se aplicam.',
    otherStart: 'O cubo não partiu deste embaralhamento.',
    edit: 'Editar movimentos',
    share: 'Compartilhar reconstrução',
    shareFailed: 'Não foi possível compartilhar. Tente de novo.',
    timeSources: {
      estimated: '≈ Estimado pelos giros de cada fase',
      typed: 'Tempos de fase que você informou',
    },
    splits: {
      open: {
        estimated: 'Inserir parciais',
        typed: 'Editar parciais',
      },
      title: 'Tempos parciais',
      help: 'Quantos segundos durou cada fase?',
      rest: 'O restante fica para {{phase}}: {{rest}} de {{total}}',
      notATime: 'Digite segundos, como 1.25',
      overTotal: 'Longo demais para um solve de {{total}}',
      remove: 'Remover minhas parciais',
    },
    player: {
      play: 'Reproduzir',
      pause: 'Pausar',
      back: 'Movimento anterior',
      forward: 'Próximo movimento',
      speed: 'Velocidade: {{speed}}×',
      position: 'Movimentos reproduzidos',
      progress: '{{made}} de {{total}}',
      enlarge: 'Cubo grande com todas as faces',
    },
  },
  solveDetail: {
    sources: {
      stackmat: 'Cronômetro Stack',
      smartcube: 'Cubo inteligente',
      typed: 'Digitado',
      imported: 'Importado',
    },
    comment: 'Comentário',
    commentLabel: 'Sua nota sobre este solve',
    addComment: 'Adicionar um comentário',
    unstarted:
      'A inspeção chegou a 17 segundos antes do início, então é um DNF sem tempo.',
    incomplete:
      'Incompleto: o cubo desconectou ou perdeu giros, então faltam movimentos.',
    notCounted: 'O solve não conta para médias, recordes nem desafios.',
    noMoves:
      'Digite seus movimentos para ver a cruz, os pares e a última camada, e rever o solve.',
    noScramble:
      'Este solve não tem um embaralhamento de 3×3, então não pode ser reconstruído.',
    enterMoves: 'Digitar movimentos',
    crossSolver: 'As cruzes mais curtas deste embaralhamento',
    delete: 'Excluir solve',
  },
  editor: {
    moves: 'Seus movimentos',
    placeholder:
      'Comece com branco em cima e verde na frente, com as rotações primeiro.',
    keepEditing: 'Continuar editando',
    unfinished: {
      title: 'O cubo não está resolvido',
      message:
        'Isso é comum em um +2 ou DNF. Você pode salvar estes movimentos e completar depois.',
      confirm: 'Salvar sem concluir',
    },
    remove: {
      title: 'Remover a reconstrução?',
      message:
        'Os movimentos e as parciais serão excluídos. O solve e o tempo permanecem.',
      confirm: 'Remover',
    },
  },
  unsaved: {
    title: 'Descartar as alterações?',
    message: 'O que você digitou ainda não foi salvo.',
    discard: 'Descartar',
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
    tooMuchToPaste: 'Das ist zu viel Text. Kopiere nur die Züge.',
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
  reconstruction: {
    title: 'Rekonstruktion',
    scramble: 'Scramble',
    inspection: 'Inspektion',
    phases: {
      cross: 'Cross',
      f2l: 'F2L',
      f2l1: 'F2L 1',
      f2l2: 'F2L 2',
      f2l3: 'F2L 3',
      f2l4: 'F2L 4',
      oll: 'OLL',
      pll: 'PLL',
    },
    shortPhases: {
      cross: 'C',
      f2l1: '1',
      f2l2: '2',
      f2l3: '3',
      f2l4: '4',
      oll: 'OLL',
      pll: 'PLL',
    },
    cases: {
      oll: 'Fall {{code}}',
      pll: '{{code}}-Perm',
      skip: 'Skip',
      unfinished: 'Nicht beendet',
    },
    solvedWith: {
      cross: 'Mit dem Cross gelöst',
      pair: 'Mit dem Paar davor gelöst',
    },
    pace: '{{stm}} STM · {{tps}} TPS',
    stageShare: '{{stage}} {{percent}} %',
    recognitionAndExecution:
      'Erkennen {{recognition}} · Ausführen {{execution}}',
    jumpHint: 'Bringt den Würfel an den Anfang dieser Phase',
    solved: 'Gelöst',
    notSolved: 'Nicht gelöst',
    unsolved: 'Nicht beendet: Diese Züge lösen den Würfel nicht.',
    notCfop: 'Das ist kein CFOP-Solve, daher gelten die Phasen nicht.',
    otherStart: 'Der Würfel ist nicht von diesem Scramble gestartet.',
    edit: 'Züge bearbeiten',
    share: 'Rekonstruktion teilen',
    shareFailed: 'Das Teilen hat nicht geklappt. Versuche es erneut.',
    timeSources: {
      estimated: '≈ Geschätzt nach den Zügen je Phase',
      typed: 'Von dir eingegebene Phasenzeiten',
    },
    splits: {
      open: {
        estimated: 'Splits eingeben',
        typed: 'Splits ändern',
      },
      title: 'Split-Zeiten',
      help: 'Wie viele Sekunden hat jede Phase gedauert?',
      rest: '{{phase}} bekommt den Rest: {{rest}} von {{total}}',
      notATime: 'Gib Sekunden ein, etwa 1.25',
      overTotal: 'Zu lang für einen Solve von {{total}}',
      remove: 'Meine Splits entfernen',
    },
    player: {
      play: 'Abspielen',
      pause: 'Anhalten',
      back: 'Vorheriger Zug',
      forward: 'Nächster Zug',
      speed: 'Tempo: {{speed}}×',
      position: 'Abgespielte Züge',
      progress: '{{made}} von {{total}}',
      enlarge: 'Großer Würfel mit allen Seiten',
    },
  },
  solveDetail: {
    sources: {
      stackmat: 'Stack-Timer',
      smartcube: 'Smart Cube',
      typed: 'Eingetippt',
      imported: 'Importiert',
    },
    comment: 'Kommentar',
    commentLabel: 'Deine Notiz zu diesem Solve',
    addComment: 'Kommentar hinzufügen',
    unstarted:
      'Die Inspektion hat vor dem Start 17 Sekunden erreicht. Das ist ein DNF ohne Zeit.',
    incomplete:
      'Unvollständig: Der Würfel war getrennt oder hat Drehungen verpasst, daher fehlen Züge.',
    notCounted:
      'Der Solve zählt für keinen Schnitt, keine Bestzeit und keine Challenge.',
    noMoves:
      'Gib deine Züge ein, um Cross, Paare und letzte Ebene zu sehen und den Solve abzuspielen.',
    noScramble:
      'Dieser Solve hat keinen 3×3-Scramble und lässt sich daher nicht rekonstruieren.',
    enterMoves: 'Züge eingeben',
    crossSolver: 'Die kürzesten Cross-Lösungen für diesen Scramble',
    delete: 'Solve löschen',
  },
  editor: {
    moves: 'Deine Züge',
    placeholder: 'Beginne mit Weiß oben und Grün vorn, Rotationen zuerst.',
    keepEditing: 'Weiter bearbeiten',
    unfinished: {
      title: 'Der Würfel ist nicht gelöst',
      message:
        'Bei +2 oder DNF ist das üblich. Du kannst die Züge jetzt speichern und später ergänzen.',
      confirm: 'Unfertig speichern',
    },
    remove: {
      title: 'Rekonstruktion entfernen?',
      message:
        'Züge und Split-Zeiten werden gelöscht. Der Solve und seine Zeit bleiben.',
      confirm: 'Entfernen',
    },
  },
  unsaved: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingabe ist noch nicht gespeichert.',
    discard: 'Verwerfen',
  },
};

export const detail = {en, es, pt, de};
