import type {Translations} from './en';

export const es: Translations = {
  common: {
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    done: 'Listo',
    save: 'Guardar',
    undo: 'Deshacer',
    retry: 'Reintentar',
    loading: 'Cargando',
    loadFailed: 'No se pudo cargar',
    saveFailed: 'No se guardó. Revisa el espacio libre e inténtalo de nuevo.',
    openSettings: 'Abrir ajustes del teléfono',
  },
  tabs: {
    Timer: 'Cronómetro',
    History: 'Historial',
    Challenge: 'Reto',
    Algorithms: 'Algoritmos',
    Performance: 'Rendimiento',
  },
  titles: {
    Onboarding: 'Turnsplit',
    Tabs: 'Turnsplit',
    Timer: 'Cronómetro',
    History: 'Historial',
    Challenge: 'Reto diario',
    Algorithms: 'Algoritmos',
    Performance: 'Rendimiento',
    Settings: 'Ajustes',
    SignIn: 'Iniciar sesión',
    Devices: 'Dispositivos',
    SolveDetail: 'Resolución',
    ReconstructionEditor: 'Reconstrucción',
    PersonalBests: 'Récords personales',
    ChallengeAttempt: 'Reto diario',
    AlgorithmCase: 'Caso',
    Trainer: 'Entrenador',
    CrossSolver: 'Solucionador de cruz',
    CasePredictor: 'Predictor de casos',
    Task: 'Tarea',
    Scope: 'Alcance',
    Sources: 'Fuentes',
  },
  failure: {
    backToTimer: 'Volver al cronómetro',
    crashed: {
      title: 'Algo salió mal',
      message: 'Tus resoluciones guardadas están a salvo.',
    },
    newerVersion: {
      title: 'Actualiza Turnsplit',
      message:
        'Tus datos se guardaron con una versión más reciente. Siguen intactos y se abrirán cuando actualices la app.',
    },
    openElsewhere: {
      title: 'Turnsplit está abierto en otra pestaña',
      message: 'Cierra esa pestaña y vuelve a intentarlo aquí.',
    },
    unreadable: {
      title: 'No se pudieron abrir tus datos',
      message:
        'No se eliminó nada. Revisa el espacio libre e inténtalo de nuevo.',
    },
  },
  solve: {
    penalty: 'Penalización',
    penalties: {
      none: 'OK',
      plus2: '+2',
      dnf: 'DNF',
    },
    deleted: 'Resolución eliminada',
  },
  onboarding: {
    tagline:
      'Cronometra con reglas de competición y descubre adónde se fue cada segundo.',
    continue: 'Continuar sin cuenta',
  },
  timer: {
    preparingScramble: 'Preparando una mezcla…',
    previousScramble: 'Mezcla anterior',
    nextScramble: 'Siguiente mezcla',
    scrambledCube: 'El cubo mezclado, con el blanco arriba y el verde delante',
    last: 'Último',
    opensSolve: 'Abre la resolución',
    deleteSolve: 'Eliminar resolución',
    source: 'Entrada del cronómetro',
    sources: {
      screen: 'Pantalla',
      stackmat: 'Stackmat',
      smartcube: 'Cubo inteligente',
    },
    calls: {
      eight: '8 segundos',
      twelve: '12 segundos',
    },
    pad: {
      idle: 'Cronómetro, {{time}}. Empezar un intento',
      inspecting: 'Inspección. Empezar a resolver',
      running: 'Resolviendo. Parar el cronómetro',
    },
    prompts: {
      tapToInspect: 'Toca para inspeccionar',
      holdToStart: 'Mantén y suelta para empezar',
      keepHolding: 'Sigue pulsando…',
      release: 'Listo. Suelta para empezar',
      startDevice: 'Empieza en tu Stackmat',
      turnToStart: 'El primer giro inicia el tiempo',
      scrambleThenTurn: 'Mezcla y gira para empezar',
    },
    notSaved: 'Aún sin guardar: {{times}}. Revisa el espacio libre.',
    offScramble:
      'El cubo no partió de la mezcla, así que esta resolución no cuenta.',
    inspectionPenalty: {
      plus2: '{{time}} + 2.00: la inspección duró {{inspection}} s.',
      dnf: 'DNF: la inspección llegó a 17 s.',
    },
    remarks: {
      misfire:
        'Salida en falso: no se guardan tiempos de menos de 0.30 s ni de más de 24 h.',
      signalLost:
        'El Stackmat no dio un tiempo final, así que no se guardó ninguno.',
      backgrounded:
        'El tiempo siguió corriendo mientras estabas fuera de la app. Elimínalo si no es correcto.',
      clockJumped:
        'El teléfono se suspendió o cambió de hora durante la resolución. Elimínala si el tiempo no es correcto.',
      slept:
        'DNF: el teléfono se suspendió durante la resolución y el tiempo quedó corto.',
      unsolved: 'DNF: el cubo no estaba resuelto al parar.',
    },
    typed: {
      title: 'Escribir un tiempo',
      label: 'Tiempo',
      hint: 'Como 12.34, o 1.02.50 para 1:02.50. Se guarda con la mezcla mostrada.',
      notATime: 'Eso no es un tiempo. Escríbelo como 12.34 o 1:02.50.',
      needsSeparator: 'Añade el separador decimal, como en 12.34.',
      outOfRange: 'Una resolución dura entre 0.30 s y 24 h.',
    },
  },
  challenge: {
    rules: 'Hoy todo el mundo tiene esta mezcla. Tienes tres intentos.',
    best: 'Mejor de hoy',
    left: 'Te quedan',
    streak: 'Días seguidos',
    attempt: 'Intento {{number}}',
    start: 'Empezar un intento',
    noneLeft:
      'Ya usaste los tres intentos de hoy. Mañana habrá una mezcla nueva.',
    dayOver: 'Este reto terminó. Vuelve atrás para ver la mezcla de hoy.',
  },
  settings: {
    language: 'Idioma',
    inspection: 'Inspección',
    inspectionDetail: '+2 desde los 15 s, DNF desde los 17 s',
    voicePrompts: 'Avisos de voz',
    voicePromptsDetail: 'A los 8 y 12 segundos de inspección',
    hideTime: 'Ocultar el tiempo al resolver',
    holdTime: 'Tiempo de pulsación',
    holdTimeDetail: 'Segundos hasta que está listo',
    shorterHold: 'Pulsación más corta',
    longerHold: 'Pulsación más larga',
    devicesDetail: 'Cubo inteligente y Stackmat',
    theme: 'Tema',
    themes: {
      system: 'Sistema',
      light: 'Claro',
      dark: 'Oscuro',
    },
    about: 'Acerca de Turnsplit',
  },
  reminder: {
    title: 'Recordatorio del reto',
    daily: 'Recordármelo cada día',
    time: 'Hora',
    refused:
      'Permite las notificaciones de Turnsplit para recibir el recordatorio.',
    body: 'La mezcla de hoy te espera.',
  },
  purchases: {
    title: 'Compras',
    pitch:
      'Premium añade los 41 casos de F2L y tus resultados de tareas de hace más de 30 días.',
    owned: 'Tienes Premium.',
    buy: 'Comprar Premium por {{price}}',
    restore: 'Restaurar compras',
    nothingToRestore: 'La tienda no tiene compras que restaurar.',
    failed:
      'No se pudo confirmar la compra, así que nada cambió. Si pagaste, restáurala más tarde.',
  },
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
    recorded:
      'El cubo nombra sus giros con el blanco arriba y el verde delante. Si añades uno sin @ms, los tiempos de las fases pasan a ser estimados.',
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
  sessions: {
    deleted: 'Sesión eliminada',
    title: 'Sesiones',
    firstName: 'Práctica',
    picker: 'Sesión: {{name}}',
    solves_zero: 'Sin resoluciones',
    solves_one: '{{count, number}} resolución',
    solves_other: '{{count, number}} resoluciones',
    new: 'Nueva sesión',
    name: 'Nombre',
    nameLength: 'Usa entre 1 y {{most}} caracteres.',
    rename: 'Renombrar sesión',
    renameNamed: 'Renombrar {{name}}',
    deleteNamed: 'Eliminar {{name}}',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage_zero: 'No tiene resoluciones.',
    deleteMessage_one:
      'También se eliminará {{count, number}} resolución. No se puede deshacer.',
    deleteMessage_other:
      'También se eliminarán {{count, number}} resoluciones. No se puede deshacer.',
  },
  statistics: {
    categories: {
      single: 'Single',
      mo3: 'mo3',
      ao5: 'ao5',
      ao12: 'ao12',
      ao100: 'ao100',
    },
    best: {
      single: 'Mejor single',
      ao5: 'Mejor ao5',
      ao12: 'Mejor ao12',
      ao100: 'Mejor ao100',
    },
    mean: 'Media',
    meanOf_one:
      'La media cuenta {{finished, number}} de {{count, number}} resolución.',
    meanOf_other:
      'La media cuenta {{finished, number}} de {{count, number}} resoluciones.',
    solves: 'Resoluciones',
    time: 'Tiempo',
    chart:
      'Gráfico de los tiempos y el ao12 de la sesión, por número de resolución',
    row: 'Resolución {{number}}: {{result}}, ao5 {{ao5}}, ao12 {{ao12}}, {{note}}',
    notCounted: 'No cuenta: otra mezcla',
    noSolves: 'No hay resoluciones en esta sesión',
    noSolvesHint:
      'Cronometra una o importa tu historial de csTimer en Ajustes.',
    toTimer: 'Ir al cronómetro',
    openBests: 'Récords',
    newBest_one: 'Nuevo PB: {{categories}}',
    newBest_other: 'Nuevos PB: {{categories}}',
    needsSolves: 'Completa {{size}} resoluciones seguidas en una sesión',
    bestsRule:
      'Cuentan todas las sesiones, salvo el reto diario. Una media abre su última resolución.',
    noBests: 'Aún no tienes récords',
    noBestsHint: 'Tu primera resolución completa marcará uno.',
  },
  backup: {
    title: 'Copia de seguridad',
    export: 'Exportar',
    exportHint: 'Todos tus datos en un archivo JSON',
    import: 'Importar',
    importHint: 'Una exportación de Turnsplit o csTimer, de hasta {{limit}} MB',
    working: {
      exporting: 'Preparando la exportación',
      reading: 'Leyendo el archivo',
      importing: 'Importando',
    },
    review: 'Importar de {{source}}',
    toAdd: 'Se añadirá',
    toLeaveOut: 'Se omitirá',
    nothingNew: 'Este archivo no tiene nada nuevo.',
    keepsYours: 'Nada de lo que ya tienes cambiará.',
    shortened_one:
      '{{count, number}} comentario se recortará a {{most}} caracteres.',
    shortened_other:
      '{{count, number}} comentarios se recortarán a {{most}} caracteres.',
    garbled:
      'Algunas letras de este archivo no son UTF-8 y se perderán. Si tienes la exportación original, elige esa.',
    added: {
      solves: 'Resoluciones',
      sessions: 'Sesiones',
      others: 'Ajustes y datos de entrenamiento',
    },
    leftOut: {
      known: 'Resoluciones que ya tienes',
      otherPuzzles: 'Resoluciones de otros puzles o categorías',
      misfires: 'Tiempos falsos: menos de 0,3 s o más de 24 h',
      unreadable: 'Entradas dañadas',
      splits:
        'Parciales que no son las siete fases de CFOP (sus resoluciones sí entran)',
    },
    imported: 'Importación terminada',
    notImported: 'No se importó nada',
    exportFailed:
      'No se pudo exportar. Revisa el espacio libre e inténtalo de nuevo.',
    problems: {
      empty:
        'El archivo está vacío. Expórtalo de nuevo y elige el archivo nuevo.',
      wrongFile:
        'No es una exportación de Turnsplit ni de csTimer. En csTimer, exporta a un archivo.',
      cutOff:
        'El archivo está incompleto o dañado. Expórtalo de nuevo y elige el archivo nuevo.',
      notUtf8:
        'El archivo no es texto UTF-8. Elige la exportación tal como se guardó.',
      tooLarge: 'El archivo supera el límite de {{limit}} MB.',
      newerVersion:
        'Este archivo es de una versión más reciente de Turnsplit. Actualiza la app e impórtalo.',
      notOpened:
        'No se pudo abrir el archivo. Guárdalo en este teléfono e inténtalo de nuevo.',
      notSaved:
        'No se pudieron guardar los datos. Revisa el espacio libre e inténtalo de nuevo.',
    },
  },
  smartCube: {
    title: 'Cubo inteligente',
    intro:
      'Vincula un cubo GAN, MoYu, QiYi, GoCube, Rubik’s Connected o Giiker para cronometrar tus resoluciones y registrar cada giro. Antes, gira una cara para activarlo.',
    pair: 'Vincular',
    forget: 'Olvidar este cubo',
    battery: 'Batería {{percent}} %',
    markSolved: 'Mi cubo está resuelto',
    outOfStep: 'Si la imagen no coincide con tu cubo, resuélvelo y toca abajo.',
    noInspection:
      'Se canceló la inspección porque no hay ningún cubo conectado.',
    status: {
      connecting: 'Conectando…',
      connected: 'Conectado',
      failed: 'Sin conexión',
    },
    picture: {
      solved: 'Tu cubo, resuelto',
      unsolved: 'Tu cubo, sin resolver',
    },
    noCube: {
      off: 'El Bluetooth está desactivado',
      unreachable: 'Gira una cara para activar el cubo',
      other: 'Ningún cubo conectado',
    },
    guide: {
      unsolved: 'Resuelve o reinicia el cubo',
      hold: 'Blanco arriba, verde al frente',
      progress: 'Mezcla: {{done}} de {{total}}',
      astray: 'Giro incorrecto. Corrígelo con:',
      tapToInspect: 'Mezclado. Toca el cronómetro para inspeccionar.',
      turnToStart: 'Mezclado. Tu primer giro inicia el cronómetro.',
    },
    scan: {
      unstarted: 'Buscar cubos',
      another: 'Buscar otro cubo',
      scanning: 'Buscando…',
      ended: 'Buscar de nuevo',
      tapToPair: 'Toca para vincular',
      nothing:
        'No se encontró ningún cubo. Gira una cara para activarlo y cierra cualquier otra app conectada a él.',
    },
    mac: {
      label: 'Dirección MAC',
      invalid:
        'Una dirección tiene 12 caracteres, del 0 al 9 o de la A a la F.',
      wrong:
        'El cubo no respondió a esta dirección. Revisa si hay algún error.',
    },
    problem: {
      off: 'El Bluetooth está desactivado. Actívalo en los ajustes del teléfono.',
      denied:
        'Turnsplit necesita tu permiso para encontrar el cubo. Inténtalo de nuevo y elige Permitir. Los Android antiguos piden la ubicación, que Turnsplit nunca consulta.',
      blocked:
        'El Bluetooth está bloqueado para Turnsplit. En los ajustes del teléfono, permite Bluetooth o Dispositivos cercanos (Ubicación en los Android antiguos) e inténtalo de nuevo.',
      unsupported:
        'Este teléfono no tiene Bluetooth Low Energy, que los cubos inteligentes necesitan.',
      locationOff:
        'Este teléfono solo encuentra dispositivos Bluetooth con la ubicación activada. Actívala y busca de nuevo.',
      scanFailed:
        'No se pudo iniciar la búsqueda. Espera medio minuto y busca de nuevo.',
      unreachable:
        'El cubo está en reposo o fuera de alcance. Gira una cara cerca del teléfono y se volverá a conectar.',
      silent: 'El cubo no responde. Gira una cara y revisa su batería.',
      unknownModel:
        'Turnsplit no puede leer este modelo. Olvídalo para vincular otro cubo.',
      smallPackets:
        'El teléfono recorta los mensajes del cubo. Desactiva y activa el Bluetooth e inténtalo de nuevo.',
      needsMac:
        'Este cubo solo responde a su dirección MAC. Búscala en la app del fabricante y escríbela una sola vez.',
    },
  },
  stackTimer: {
    title: 'Stackmat',
    intro:
      'Conecta tu cronómetro a la entrada de micrófono o a un adaptador de audio USB. No se guarda ni se envía audio.',
    check: 'Comprobar la señal',
    stop: 'Dejar de escuchar',
    level: 'Nivel de señal',
    compare:
      'Pon en marcha tu cronómetro: el tiempo de aquí debe coincidir. No se guarda nada.',
    advice:
      'Enciende el cronómetro y revisa el cable. Debe llegar al contacto de micrófono de una clavija de 4 polos o de un adaptador de audio USB.',
    status: {
      searching: 'Buscando tu cronómetro',
      notDetected: 'Cronómetro no detectado',
      connected: 'Cronómetro conectado',
      needsReset: 'Pon tu cronómetro a cero',
    },
    fellBack: 'Ahora usas la pantalla. {{reason}}',
    microphone: {
      denied: 'El Stackmat necesita acceso al micrófono, y se denegó.',
      blocked: 'El Stackmat necesita acceso al micrófono.',
      unavailable:
        'El Stackmat necesita una entrada de micrófono, y no hay ninguna disponible.',
    },
  },
  account: {
    title: 'Cuenta',
    signedOut:
      'Tus resoluciones solo están en este teléfono. Inicia sesión para guardar una copia y tenerlas en tus otros dispositivos.',
    localOnly: 'Tus resoluciones solo están en este teléfono.',
    nothingPending: 'Sin cambios pendientes',
    pending_one: '{{count, number}} cambio pendiente',
    pending_other: '{{count, number}} cambios pendientes',
    neverSynced: 'Aún sin sincronizar',
    lastSynced: 'Última sincronización: {{when}}',
    syncNow: 'Sincronizar ahora',
    syncing: 'Sincronizando',
    refused_one:
      'El servidor no aceptó {{count, number}} cambio. Sigue en este teléfono. Sincroniza para volver a intentarlo.',
    refused_other:
      'El servidor no aceptó {{count, number}} cambios. Siguen en este teléfono. Sincroniza para volver a intentarlo.',
    restoredSession: 'Resoluciones recuperadas',
    signInFromSettings:
      'La sincronización se detuvo. Vuelve a iniciar sesión en Ajustes.',
    export: 'Descargar datos de la cuenta',
    signOut: 'Cerrar sesión',
    signOutMessage:
      'Tus resoluciones se quedan en tu cuenta. Volverás a verlas cuando inicies sesión.',
    signOutUnsent_one:
      'Falta enviar {{count, number}} cambio. Se queda en este teléfono y se enviará cuando vuelvas a iniciar sesión aquí.',
    signOutUnsent_other:
      'Falta enviar {{count, number}} cambios. Se quedan en este teléfono y se enviarán cuando vuelvas a iniciar sesión aquí.',
    delete: 'Eliminar cuenta y datos',
    deleteMessage:
      'Se eliminará la cuenta {{email}} con todas sus resoluciones, algoritmos y resultados, del servidor y de este teléfono. No se puede deshacer.',
    clear: 'Borrar datos de este teléfono',
    clearMessage:
      'Se eliminarán todas las resoluciones, resultados y ajustes de este teléfono, incluidos los cambios sin enviar de las cuentas que cerraron sesión aquí. Lo que ya está en una cuenta se queda allí. No se puede deshacer.',
    stalled: {
      unreachable:
        'Sin conexión con el servidor. Tus cambios están guardados aquí y se enviarán más tarde.',
      serverFailed:
        'El servidor tiene un problema. Tus cambios están guardados aquí y se enviarán más tarde.',
      phoneFailed:
        'La sincronización no pudo guardar en este teléfono. Comprueba el espacio libre.',
    },
    failures: {
      unreachable:
        'Sin conexión con el servidor. Comprueba la tuya y vuelve a intentarlo.',
      serverFailed: 'El servidor tiene un problema. Inténtalo en un momento.',
      signInRequired:
        'Vuelve a iniciar sesión para seguir sincronizando. Tus resoluciones están a salvo en este teléfono.',
      wrongCode:
        'El código es incorrecto o ya no es válido. Revísalo o pide uno nuevo.',
      mailFailed:
        'No se pudo enviar el correo. Revisa la dirección y vuelve a intentarlo.',
      tooManyRequests_one: 'Demasiados intentos. Espera {{count}} minuto.',
      tooManyRequests_other: 'Demasiados intentos. Espera {{count}} minutos.',
    },
  },
  signIn: {
    emailTitle: 'Tus tiempos en todos tus dispositivos',
    emailMessage:
      'Te enviamos un código por correo, sin contraseñas. Si la dirección es nueva, se crea una cuenta.',
    email: 'Correo electrónico',
    badEmail: 'Escribe una dirección como nombre@example.com.',
    send: 'Enviar código',
    privacy:
      'Tu dirección solo se usa para iniciar sesión. Puedes eliminar tu cuenta en Ajustes cuando quieras.',
    codeTitle: 'Revisa tu correo',
    codeSent: 'Enviamos un código a {{email}}.',
    codeResent: 'Enviamos otro código a {{email}}. Solo sirve el más reciente.',
    code: 'Código de {{digits}} dígitos',
    codeHint: 'Caduca en {{minutes}} minutos. ¿No llega? Mira en el spam.',
    shortCode: 'El código tiene {{digits}} dígitos.',
    resend: 'Enviar otro código',
    changeEmail: 'Usar otra dirección',
    mergeTitle: '¿Añadir los datos de este teléfono?',
    mergeMessage:
      'Lo que guardaste en este teléfono puede pasar a {{email}}, junto a las resoluciones que ya están allí.',
    offer: {
      solves: 'Resoluciones',
      others: 'Otros datos',
    },
    merge: 'Añadir a mi cuenta',
    keepApart: 'Mantener aparte',
    keepApartNote:
      'Si los mantienes aparte, no se elimina nada. Volverás a verlos al cerrar sesión.',
  },
  algorithms: {
    set: 'Grupo de algoritmos',
    summary: 'Aprendidos: {{learned}} de {{total}} · En curso: {{learning}}',
    diagram: 'Diagrama de {{name}}',
    status: 'Estado',
    statuses: {
      notStarted: 'Pendiente',
      learning: 'En curso',
      learned: 'Aprendido',
    },
    standard: 'Estándar',
    own: 'Tuyo',
    primary: 'Principal',
    moves_one: '{{count}} movimiento',
    moves_other: '{{count}} movimientos',
    add: 'Añadir un algoritmo',
    yourAlg: 'Tu algoritmo',
    addHint: 'Puede empezar desde cualquier ángulo.',
    remove: 'Eliminar {{alg}}',
    removed: 'Algoritmo eliminado',
    problems: {
      empty: 'Escribe los movimientos del algoritmo.',
      tooLong: 'Un algoritmo puede tener {{limit}} movimientos como máximo.',
      known: 'Este algoritmo ya está en la lista.',
      unsolved:
        'Estos movimientos no resuelven {{name}} desde ningún ángulo. Revísalos.',
      otherCase: 'Estos movimientos resuelven {{other}}, no {{name}}.',
    },
    premium: {
      title: 'F2L es parte de Premium',
      message:
        'Premium añade los 41 casos de F2L a la biblioteca y al entrenador. OLL y PLL son gratis.',
      action: 'Obtener Premium en Ajustes',
    },
    groups: {
      basicInsert: 'Inserción básica',
      apart: 'Piezas separadas',
      joined: 'Piezas juntas',
      cornerUp: 'Color de la cruz arriba',
      cornerInSlot: 'Esquina en el hueco',
      edgeInSlot: 'Arista en el hueco',
      bothInSlot: 'Ambas en el hueco',
      dot: 'Punto',
      square: 'Cuadrado',
      lightning: 'Rayo',
      fish: 'Pez',
      knight: 'Salto de caballo',
      edgesOriented: 'Cruz',
      cornersOriented: 'Esquinas orientadas',
      awkward: 'Forma irregular',
      pShape: 'Forma de P',
      tShape: 'Forma de T',
      cShape: 'Forma de C',
      wShape: 'Forma de W',
      lShape: 'Forma de L',
      line: 'Línea',
      edgesOnly: 'Solo aristas',
      cornersOnly: 'Solo esquinas',
      adjacentSwap: 'Intercambio adyacente',
      diagonalSwap: 'Intercambio diagonal',
      doubleCycle: 'Doble ciclo',
    },
  },
  trainer: {
    due_one: '{{count}} tarjeta para hoy',
    due_other: '{{count}} tarjetas para hoy',
    dueTomorrow_one: '{{count}} tarjeta para mañana',
    dueTomorrow_other: '{{count}} tarjetas para mañana',
    caughtUp: 'Todo al día',
    noCards: 'Aún no hay tarjetas',
    howToGetCards:
      'Abre un caso de la biblioteca y cambia su estado a «En curso». Aparecerá aquí como tarjeta para hoy.',
    chooseCases: 'Elegir casos',
    notInDeck: 'Elige «En curso» para practicar este caso en el entrenador.',
    newCard: 'Tarjeta nueva',
    interval_one: 'Intervalo: {{count}} día',
    interval_other: 'Intervalo: {{count}} días',
    nextToday: 'Próximo repaso: hoy',
    nextTomorrow: 'Próximo repaso: mañana',
    nextOn: 'Próximo repaso: {{date}}',
    reviewEarly_one: 'Adelantar la tarjeta de mañana',
    reviewEarly_other: 'Adelantar {{count}} tarjetas de mañana',
    setUp: 'Mezcla: amarillo arriba, verde delante',
    reveal: 'Mostrar algoritmo',
    grade: '¿Qué tal te salió?',
    grades: {
      again: 'Otra vez',
      hard: 'Difícil',
      good: 'Bien',
      easy: 'Fácil',
    },
    days_one: '{{count}} día',
    days_other: '{{count}} días',
  },
  cfop: {
    solverSummary: 'Encuentra la cruz más corta',
    predictorSummary: 'Los casos que siguen a tu cruz',
    scramble: 'Mezcla',
    scrambleHint: 'Con blanco arriba y verde delante.',
    crossMoves: 'Tu cruz',
    crossHint: 'Incluye las rotaciones: z2 deja el blanco abajo.',
    colour: 'Color de la cruz',
    enterScramble: 'Escribe una mezcla',
    solverEmpty:
      'Escríbela o pégala arriba para ver todas las cruces más cortas.',
    enterCross: 'Escribe una mezcla y tu cruz',
    predictorEmpty:
      'Verás el caso de F2L de cada par, y el OLL y el PLL que siguen.',
    bottom: 'Abajo',
    front: 'Delante',
    rotation: 'Rotación',
    alreadySolved: 'Esta cruz ya está resuelta',
    shortest_one: 'Cruz más corta: {{count}} movimiento',
    shortest_other: 'Cruz más corta: {{count}} movimientos',
    solutions_one: '{{count}} solución. Tócala para ver qué sigue.',
    solutions_other: '{{count}} soluciones. Toca una para ver qué sigue.',
    showMore: 'Mostrar más',
    wrongEdges_one: 'Aún no hay cruz. Esta arista está mal: {{edges}}.',
    wrongEdges_other: 'Aún no hay cruz. Estas aristas están mal: {{edges}}.',
    otherCross: 'Hay otra cruz resuelta: {{colour}}.',
    useOtherCross: 'Usarla',
    afterCross: 'Los pares tras tu cruz',
    continuation: 'Una forma de terminar',
    dependsOnOrder:
      'Estos casos solo salen si resuelves los pares en este orden y con estos algoritmos.',
    solved: 'Ya resuelto',
    stuck: {
      corner: 'Esquina en otro hueco',
      edge: 'Arista en otro hueco',
      both: 'Ambas en otro hueco',
    },
    frees: {
      corner: 'saca la esquina',
      edge: 'saca la arista',
      both: 'saca ambas piezas',
    },
    ollSkip: 'Skip de OLL',
    pllSkip: 'Skip de PLL',
  },
  scope: {
    intro:
      'Turnsplit cronometra tus resoluciones y registra cómo te va en cinco tareas.',
    covers: {
      heading: 'Qué mide',
      performance:
        'Solo mide el rendimiento: tus tiempos y tus puntuaciones en las tareas.',
      brain: 'No usa ningún registro de la actividad cerebral.',
      correlation:
        'Correlación no es causalidad. Que una puntuación y tus tiempos cambien a la vez no demuestra que una cosa cause la otra.',
    },
    noClaims: {
      heading: 'Qué no afirma',
      intelligence: 'Ningún aumento de la inteligencia ni del CI.',
      academic: 'Ningún beneficio académico ni creativo.',
      transfer:
        'Ninguna transferencia lejana del cubo o de estas tareas a otras habilidades.',
      clinical: 'Ninguna validez clínica. Una puntuación no es un diagnóstico.',
    },
  },
  sources: {
    study:
      'Los cinco tipos de tarea proceden de un estudio que registró el EEG de 13 speedcubers varones con experiencia. Su resumen describe correlaciones entre la potencia del EEG y el rendimiento en las tareas. No describe entrenamiento, grupo de control ni relación entre las puntuaciones y los tiempos de resolución.',
    ownVersions:
      'Las tareas de Turnsplit son versiones propias de esos cinco tipos, por lo que no muestra baremos ni percentiles.',
    openFailed: 'No se pudo abrir el enlace. Busca el DOI en doi.org.',
    topics: {
      study: 'Las cinco tareas',
      tower: 'Torre de Londres',
      angles: 'Ángulos de líneas',
      memory: 'Parejas de memoria',
      aiming: 'Movimiento dirigido',
      transfer: 'Sin transferencia lejana',
      repetition: 'Repetición espaciada (SM-2)',
      scrambles: 'Mezclas',
    },
  },
  performance: {
    intro:
      'Cinco tareas breves, puntuadas de 0 a 100. Compara cada puntuación solo con las tuyas anteriores.',
    lastScore: 'Última puntuación',
    noResults: 'Aún no hay resultados. Toca para probarla.',
    noRecentResults:
      'Sin resultados en los últimos {{days}} días. Toca para probarla.',
    trend: 'Tendencia',
    trendLabel_one:
      'Tendencia de {{count}} resultado, última puntuación {{score}}',
    trendLabel_other:
      'Tendencia de {{count}} resultados, última puntuación {{score}}',
    hidden_one:
      'La versión gratuita muestra los últimos {{days}} días. {{count}} resultado anterior se conserva y se incluye en tu exportación.',
    hidden_other:
      'La versión gratuita muestra los últimos {{days}} días. {{count}} resultados anteriores se conservan y se incluyen en tu exportación.',
    unlock: 'Ver Premium',
    scopeHint: 'Qué mide Turnsplit y qué no afirma',
    sourcesHint: 'La investigación en la que se basan las tareas',
  },
  task: {
    howItWorks: 'Cómo funciona',
    start: 'Empezar',
    again: 'Repetir',
    progress: '{{current}} de {{total}}',
    leavingSavesNothing:
      'Si sales o cambias de app antes del final, no se guarda nada.',
    interrupted:
      'La tarea se interrumpió y no se guardó nada. Vuelve a empezar cuando quieras.',
    score: 'Puntuación',
    outOf100: 'de 100',
    saveFailed: 'No se pudo guardar este resultado.',
    saveAgain: 'Guardar de nuevo',
    metrics: {
      moves: 'Movimientos / mínimo',
      solvedInMinimum: 'Resueltos con el mínimo',
      meanPlanningMs: 'Tiempo medio de planificación',
      correct: 'Aciertos',
      meanResponseMs: 'Tiempo medio de respuesta',
      span: 'Amplitud en parejas',
      errors: 'Errores',
      pairsFound: 'Parejas encontradas',
      hits: 'Aciertos',
      misses: 'Fallos',
      meanDeviationPx: 'Desviación media',
      planAccuracy: 'Precisión del plan',
      executionMs: 'Tiempo de ejecución',
      plannedMoves: 'Movimientos planeados',
      madeMoves: 'Movimientos hechos',
      countedByCube: 'Contados por un cubo inteligente',
      crossSolved: 'Cruz resuelta',
      shortestMoves: 'Cruz más corta',
      planningMs: 'Tiempo de planificación',
    },
    percent: '{{value}} %',
    yes: 'Sí',
    no: 'No',
    tol: {
      name: 'Torre de Londres',
      measures: 'Planificación',
      steps: {
        first:
          'Deja tus varillas como el objetivo con los mínimos movimientos.',
        second:
          'Toca una varilla para levantar su bola superior y otra para soltarla. Caben tres, dos y una.',
        third:
          'Planifica antes del primer movimiento. Hay un problema de práctica y luego 12 que cuentan.',
      },
      practice: 'Práctica',
      goal: 'Objetivo',
      moves: 'Movimientos: {{moves}}',
      minimum: 'Se puede hacer en {{minimum}} movimientos.',
      pegFull: 'Esa varilla está llena.',
      solved: 'Resuelto en {{moves}} movimientos.',
      peg: 'Varilla {{number}}: {{balls}}',
      lifted: '{{peg}}. Bola superior levantada',
      empty: 'vacía',
      balls: {
        circle: 'círculo',
        triangle: 'triángulo',
        square: 'cuadrado',
      },
    },
    angle: {
      name: 'Ángulos de líneas',
      measures: 'Juicio visoespacial',
      steps: {
        first:
          'Una línea corta sale de un punto. Debajo hay un abanico de 15 líneas numeradas.',
        second:
          'Toca el número de la línea del abanico que apunta en la misma dirección.',
        third:
          'Son 15 ítems. Se registra tu tiempo, pero solo puntúan los aciertos.',
      },
      question: '¿Qué línea apunta igual?',
      figure: 'Una línea sobre un abanico de 15 líneas numeradas',
    },
    memory: {
      name: 'Parejas de memoria',
      measures: 'Memoria de trabajo espacial',
      steps: {
        first:
          'Voltea las cartas de dos en dos para encontrar las parejas. Los tableros crecen de 2 a 12 parejas.',
        second:
          'Un fallo solo es un error si ya habías visto la segunda carta o la pareja de la primera.',
        third:
          'Cuatro errores en un tablero terminan la tarea. Tu amplitud es el mayor tablero que completes.',
      },
      errors: 'Errores: {{errors}} de {{limit}}',
      status: {
        playing: 'Encuentra las {{pairs}} parejas.',
        cleared: 'Has encontrado las {{pairs}} parejas.',
        failed: 'Ese fue el cuarto error.',
      },
      card: {
        covered: 'Carta {{number}}, boca abajo',
        open: 'Carta {{number}}: {{face}}',
        matched: 'Carta {{number}}, emparejada: {{face}}',
      },
      faces: {
        anchor: 'ancla',
        bell: 'campana',
        bicycle: 'bicicleta',
        crown: 'corona',
        fish: 'pez',
        heart: 'corazón',
        home: 'casa',
        key: 'llave',
        leaf: 'hoja',
        music: 'música',
        star: 'estrella',
        umbrella: 'paraguas',
      },
    },
    motor: {
      name: 'Motricidad fina',
      measures: 'Control motor',
      steps: {
        first:
          'Durante 15 segundos, toca cada punto lo más cerca posible de su centro.',
        second:
          'Durante otros 15, recorre cada carril del punto al aro sin levantar el dedo ni salirte.',
        third:
          'Usa un solo dedo. Cada reloj empieza cuando tocas el primer punto.',
      },
      tap: 'Toca cada punto.',
      trace: 'Traza del punto al aro.',
      timeUp: 'Se acabó el tiempo.',
      secondsLeft: 'Quedan {{seconds}} s',
      tally: 'Aciertos: {{hits}} de {{tries}}',
    },
    cubeplan: {
      name: 'Planear y ejecutar',
      measures: 'Planificación y ejecución con el cubo',
      prompts: {
        scramble: 'Mezcla un cubo resuelto.',
        plan: 'Planea la cruz blanca.',
        execute: 'Haz la cruz blanca.',
        report: '¿Cuántos movimientos hiciste?',
      },
      grip: 'Blanco arriba, verde al frente',
      startPlanning: 'Empezar a planear',
      scrambled: 'Mezclado. Empieza a planear cuando quieras.',
      byHand: 'Cronometrar sin el cubo inteligente',
      stopped: 'Detenido',
      howMany: '¿Cuántos movimientos llevará?',
      noCross: 'No me salió la cruz',
      steps: {
        first:
          'Mezcla un cubo resuelto como se indica, con el blanco arriba y el verde al frente.',
        second:
          'Planea la cruz blanca sin girar e indica cuántos movimientos lleva. Un giro doble o de capa central cuenta como uno.',
        third:
          'Haz la cruz contra el reloj. Un cubo inteligente conectado cuenta tus movimientos; si no, los indicas tú.',
      },
    },
  },
};
