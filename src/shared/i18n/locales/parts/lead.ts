const en = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    save: 'Save',
    undo: 'Undo',
    retry: 'Try again',
    loading: 'Loading',
    loadFailed: 'This could not be loaded',
    saveFailed: 'That was not saved. Check your free storage and try again.',
    openSettings: 'Open phone settings',
  },
  tabs: {
    Timer: 'Timer',
    History: 'History',
    Challenge: 'Challenge',
    Algorithms: 'Algorithms',
    Performance: 'Performance',
  },
  titles: {
    Onboarding: 'Turnsplit',
    Tabs: 'Turnsplit',
    Timer: 'Timer',
    History: 'History',
    Challenge: 'Daily challenge',
    Algorithms: 'Algorithms',
    Performance: 'Performance',
    Settings: 'Settings',
    SignIn: 'Sign in',
    Devices: 'Devices',
    SolveDetail: 'Solve',
    ReconstructionEditor: 'Reconstruction',
    PersonalBests: 'Personal bests',
    ChallengeAttempt: 'Daily challenge',
    AlgorithmCase: 'Case',
    Trainer: 'Trainer',
    CrossSolver: 'Cross solver',
    CasePredictor: 'Case predictor',
    Task: 'Task',
    Scope: 'Scope',
    Sources: 'Sources',
  },
  failure: {
    backToTimer: 'Back to the timer',
    crashed: {
      title: 'Something went wrong',
      message: 'Your saved solves are safe.',
    },
    newerVersion: {
      title: 'Update Turnsplit',
      message:
        'Your data was saved by a newer version. It is untouched, and will open once you update the app.',
    },
    openElsewhere: {
      title: 'Turnsplit is open in another tab',
      message: 'Close that tab, then try again here.',
    },
    unreadable: {
      title: 'Your data could not be opened',
      message: 'Nothing was deleted. Check your free storage and try again.',
    },
  },
  solve: {
    penalty: 'Penalty',
    penalties: {none: 'OK', plus2: '+2', dnf: 'DNF'},
    deleted: 'Solve deleted',
  },
  onboarding: {
    tagline:
      'Time your solves by competition rules, and see where every second went.',
    continue: 'Continue without an account',
  },
  timer: {
    preparingScramble: 'Preparing a scramble…',
    previousScramble: 'Previous scramble',
    nextScramble: 'Next scramble',
    scrambledCube: 'The scrambled cube, white on top and green in front',
    last: 'Last',
    opensSolve: 'Opens the solve',
    deleteSolve: 'Delete solve',
    source: 'Timer input',
    sources: {
      screen: 'Screen',
      stackmat: 'Stack timer',
      smartcube: 'Smart cube',
    },
    calls: {
      eight: '8 seconds',
      twelve: '12 seconds',
    },
    pad: {
      idle: 'Timer, {{time}}. Begin an attempt',
      inspecting: 'Inspecting. Start the solve',
      running: 'Solving. Stop the timer',
    },
    prompts: {
      tapToInspect: 'Tap to inspect',
      holdToStart: 'Hold, then release to start',
      keepHolding: 'Keep holding…',
      release: 'Ready. Release to start',
      startDevice: 'Start on your stack timer',
      turnToStart: 'Your first turn starts the timer',
      scrambleThenTurn: 'Scramble, then turn to start',
      tapToStop: 'Cube disconnected. Tap to stop',
    },
    notSaved: 'Not saved yet: {{times}}. Check your free storage.',
    offScramble:
      'The cube did not start from the scramble, so this solve counts toward nothing.',
    inspectionPenalty: {
      plus2: '{{time}} + 2.00: inspection took {{inspection}} s.',
      dnf: 'DNF: inspection reached 17 s.',
    },
    remarks: {
      misfire: 'Misfire: a time under 0.30 s or over 24 h is not saved.',
      signalLost: 'The stack timer gave no final time, so none was saved.',
      backgrounded:
        'The clock ran on while you were out of the app. Delete this solve if its time is wrong.',
      clockJumped:
        'The phone slept or its clock was changed during this solve. Delete it if its time is wrong.',
      slept: 'DNF: the phone slept during the solve, so its time is too short.',
      unsolved: 'DNF: the cube was not solved when you stopped.',
    },
    typed: {
      title: 'Type a time',
      label: 'Time',
      hint: 'Such as 12.34, or 1.02.50 for 1:02.50. It is saved with the scramble shown.',
      notATime: 'That is not a time. Write it as 12.34 or 1:02.50.',
      needsSeparator: 'Add the decimal point, as in 12.34.',
      outOfRange: 'A solve takes between 0.30 s and 24 h.',
    },
  },
  challenge: {
    rules: 'Everyone gets this scramble today. You have three attempts.',
    best: 'Best today',
    left: 'Tries left',
    streak: 'Day streak',
    attempt: 'Attempt {{number}}',
    start: 'Start an attempt',
    noneLeft:
      'You have used today’s three attempts. A new scramble comes tomorrow.',
    dayOver: 'This challenge is over. Go back for today’s scramble.',
  },
  settings: {
    language: 'Language',
    inspection: 'Inspection',
    inspectionDetail: '+2 from 15 s, DNF from 17 s',
    voicePrompts: 'Voice prompts',
    voicePromptsDetail: 'At 8 and 12 seconds of inspection',
    hideTime: 'Hide the time while solving',
    holdTime: 'Hold time',
    holdTimeDetail: 'Seconds until the timer is ready',
    shorterHold: 'Shorter hold',
    longerHold: 'Longer hold',
    devicesDetail: 'Smart cube and stack timer',
    theme: 'Theme',
    themes: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    about: 'About Turnsplit',
  },
  reminder: {
    title: 'Challenge reminder',
    daily: 'Remind me every day',
    time: 'Time of day',
    refused: 'Allow Turnsplit to send notifications, or it can’t remind you.',
    body: 'Today’s scramble is waiting.',
  },
  purchases: {
    title: 'Purchases',
    pitch:
      'Premium adds the 41 F2L cases and your task results older than 30 days.',
    owned: 'You have Premium.',
    buy: 'Buy Premium for {{price}}',
    restore: 'Restore purchases',
    nothingToRestore: 'The store has no purchase to restore.',
    failed:
      'The purchase could not be confirmed, so nothing has changed. If you paid, restore it later.',
  },
};

const es: typeof en = {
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
    penalties: {none: 'OK', plus2: '+2', dnf: 'DNF'},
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
      tapToStop: 'Cubo desconectado. Toca para parar',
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
};

const pt: typeof en = {
  common: {
    back: 'Voltar',
    cancel: 'Cancelar',
    close: 'Fechar',
    delete: 'Excluir',
    done: 'Concluir',
    save: 'Salvar',
    undo: 'Desfazer',
    retry: 'Tentar de novo',
    loading: 'Carregando',
    loadFailed: 'Não foi possível carregar',
    saveFailed: 'Não foi salvo. Verifique o espaço livre e tente de novo.',
    openSettings: 'Abrir ajustes do celular',
  },
  tabs: {
    Timer: 'Cronômetro',
    History: 'Histórico',
    Challenge: 'Desafio',
    Algorithms: 'Algoritmos',
    Performance: 'Desempenho',
  },
  titles: {
    Onboarding: 'Turnsplit',
    Tabs: 'Turnsplit',
    Timer: 'Cronômetro',
    History: 'Histórico',
    Challenge: 'Desafio diário',
    Algorithms: 'Algoritmos',
    Performance: 'Desempenho',
    Settings: 'Ajustes',
    SignIn: 'Entrar',
    Devices: 'Dispositivos',
    SolveDetail: 'Solve',
    ReconstructionEditor: 'Reconstrução',
    PersonalBests: 'Recordes pessoais',
    ChallengeAttempt: 'Desafio diário',
    AlgorithmCase: 'Caso',
    Trainer: 'Treino',
    CrossSolver: 'Solucionador de cruz',
    CasePredictor: 'Previsão de casos',
    Task: 'Tarefa',
    Scope: 'Escopo',
    Sources: 'Fontes',
  },
  failure: {
    backToTimer: 'Voltar ao cronômetro',
    crashed: {
      title: 'Algo deu errado',
      message: 'Seus tempos salvos estão seguros.',
    },
    newerVersion: {
      title: 'Atualize o Turnsplit',
      message:
        'Seus dados foram salvos por uma versão mais nova. Eles estão intactos e vão abrir quando você atualizar o app.',
    },
    openElsewhere: {
      title: 'O Turnsplit está aberto em outra aba',
      message: 'Feche aquela aba e tente de novo aqui.',
    },
    unreadable: {
      title: 'Não foi possível abrir seus dados',
      message: 'Nada foi excluído. Verifique o espaço livre e tente de novo.',
    },
  },
  solve: {
    penalty: 'Penalidade',
    penalties: {none: 'OK', plus2: '+2', dnf: 'DNF'},
    deleted: 'Tempo excluído',
  },
  onboarding: {
    tagline:
      'Cronometre com regras de competição e veja para onde foi cada segundo.',
    continue: 'Continuar sem conta',
  },
  timer: {
    preparingScramble: 'Preparando um embaralhamento…',
    previousScramble: 'Embaralhamento anterior',
    nextScramble: 'Próximo embaralhamento',
    scrambledCube:
      'O cubo embaralhado, com o branco em cima e o verde na frente',
    last: 'Último',
    opensSolve: 'Abre os detalhes',
    deleteSolve: 'Excluir tempo',
    source: 'Entrada do cronômetro',
    sources: {
      screen: 'Tela',
      stackmat: 'Stackmat',
      smartcube: 'Cubo inteligente',
    },
    calls: {
      eight: '8 segundos',
      twelve: '12 segundos',
    },
    pad: {
      idle: 'Cronômetro, {{time}}. Começar uma tentativa',
      inspecting: 'Inspeção. Começar a resolver',
      running: 'Resolvendo. Parar o cronômetro',
    },
    prompts: {
      tapToInspect: 'Toque para inspecionar',
      holdToStart: 'Segure e solte para começar',
      keepHolding: 'Continue segurando…',
      release: 'Pronto. Solte para começar',
      startDevice: 'Comece no seu Stackmat',
      turnToStart: 'O primeiro giro inicia o tempo',
      scrambleThenTurn: 'Embaralhe e gire para começar',
      tapToStop: 'Cubo desconectado. Toque para parar',
    },
    notSaved: 'Ainda não salvo: {{times}}. Verifique o espaço livre.',
    offScramble:
      'O cubo não partiu do embaralhamento, então este tempo não conta.',
    inspectionPenalty: {
      plus2: '{{time}} + 2.00: a inspeção durou {{inspection}} s.',
      dnf: 'DNF: a inspeção chegou a 17 s.',
    },
    remarks: {
      misfire:
        'Disparo falso: tempos abaixo de 0.30 s ou acima de 24 h não são salvos.',
      signalLost:
        'O Stackmat não informou o tempo final, então nada foi salvo.',
      backgrounded:
        'O tempo continuou correndo enquanto você estava fora do app. Exclua-o se estiver errado.',
      clockJumped:
        'O celular entrou em repouso ou mudou de hora durante a resolução. Exclua o tempo se estiver errado.',
      slept:
        'DNF: o celular entrou em repouso durante a resolução e o tempo ficou curto.',
      unsolved: 'DNF: o cubo não estava resolvido quando você parou.',
    },
    typed: {
      title: 'Digitar um tempo',
      label: 'Tempo',
      hint: 'Como 12.34, ou 1.02.50 para 1:02.50. Ele é salvo com o embaralhamento exibido.',
      notATime: 'Isso não é um tempo. Escreva como 12.34 ou 1:02.50.',
      needsSeparator: 'Inclua o separador decimal, como em 12.34.',
      outOfRange: 'O tempo deve estar entre 0.30 s e 24 h.',
    },
  },
  challenge: {
    rules:
      'Hoje todo mundo recebe este embaralhamento. Você tem três tentativas.',
    best: 'Melhor de hoje',
    left: 'Restantes',
    streak: 'Dias seguidos',
    attempt: 'Tentativa {{number}}',
    start: 'Começar uma tentativa',
    noneLeft:
      'Você já usou as três tentativas de hoje. Amanhã tem um novo embaralhamento.',
    dayOver: 'Este desafio terminou. Volte para ver o embaralhamento de hoje.',
  },
  settings: {
    language: 'Idioma',
    inspection: 'Inspeção',
    inspectionDetail: '+2 a partir de 15 s, DNF a partir de 17 s',
    voicePrompts: 'Avisos de voz',
    voicePromptsDetail: 'Aos 8 e 12 segundos de inspeção',
    hideTime: 'Ocultar o tempo ao resolver',
    holdTime: 'Tempo de toque',
    holdTimeDetail: 'Segundos até ficar pronto',
    shorterHold: 'Toque mais curto',
    longerHold: 'Toque mais longo',
    devicesDetail: 'Cubo inteligente e Stackmat',
    theme: 'Tema',
    themes: {
      system: 'Sistema',
      light: 'Claro',
      dark: 'Escuro',
    },
    about: 'Sobre o Turnsplit',
  },
  reminder: {
    title: 'Lembrete do desafio',
    daily: 'Lembrar todos os dias',
    time: 'Horário',
    refused: 'Permita as notificações do Turnsplit para receber o lembrete.',
    body: 'O embaralhamento de hoje espera por você.',
  },
  purchases: {
    title: 'Compras',
    pitch:
      'O Premium libera os 41 casos de F2L e seus resultados de tarefas com mais de 30 dias.',
    owned: 'Você tem o Premium.',
    buy: 'Comprar o Premium por {{price}}',
    restore: 'Restaurar compras',
    nothingToRestore: 'A loja não tem compras para restaurar.',
    failed:
      'Não foi possível confirmar a compra, então nada mudou. Se você pagou, restaure-a mais tarde.',
  },
};

const de: typeof en = {
  common: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    delete: 'Löschen',
    done: 'Fertig',
    save: 'Speichern',
    undo: 'Rückgängig',
    retry: 'Erneut versuchen',
    loading: 'Wird geladen',
    loadFailed: 'Das konnte nicht geladen werden',
    saveFailed:
      'Das wurde nicht gespeichert. Prüfe den freien Speicher und versuche es erneut.',
    openSettings: 'Systemeinstellungen öffnen',
  },
  tabs: {
    Timer: 'Timer',
    History: 'Verlauf',
    Challenge: 'Challenge',
    Algorithms: 'Algorithmen',
    Performance: 'Leistung',
  },
  titles: {
    Onboarding: 'Turnsplit',
    Tabs: 'Turnsplit',
    Timer: 'Timer',
    History: 'Verlauf',
    Challenge: 'Tages-Challenge',
    Algorithms: 'Algorithmen',
    Performance: 'Leistung',
    Settings: 'Einstellungen',
    SignIn: 'Anmelden',
    Devices: 'Geräte',
    SolveDetail: 'Solve',
    ReconstructionEditor: 'Rekonstruktion',
    PersonalBests: 'Bestzeiten',
    ChallengeAttempt: 'Tages-Challenge',
    AlgorithmCase: 'Fall',
    Trainer: 'Trainer',
    CrossSolver: 'Cross-Löser',
    CasePredictor: 'Fallvorhersage',
    Task: 'Aufgabe',
    Scope: 'Aussagekraft',
    Sources: 'Quellen',
  },
  failure: {
    backToTimer: 'Zurück zum Timer',
    crashed: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Deine gespeicherten Solves sind sicher.',
    },
    newerVersion: {
      title: 'Aktualisiere Turnsplit',
      message:
        'Deine Daten stammen von einer neueren Version. Sie sind unverändert und lassen sich nach dem Update öffnen.',
    },
    openElsewhere: {
      title: 'Turnsplit ist in einem anderen Tab geöffnet',
      message: 'Schließe den anderen Tab und versuche es hier erneut.',
    },
    unreadable: {
      title: 'Deine Daten konnten nicht geöffnet werden',
      message:
        'Es wurde nichts gelöscht. Prüfe den freien Speicher und versuche es erneut.',
    },
  },
  solve: {
    penalty: 'Strafe',
    penalties: {none: 'OK', plus2: '+2', dnf: 'DNF'},
    deleted: 'Solve gelöscht',
  },
  onboarding: {
    tagline:
      'Stoppe deine Solves nach Wettkampfregeln und sieh, wo jede Sekunde bleibt.',
    continue: 'Ohne Konto fortfahren',
  },
  timer: {
    preparingScramble: 'Scramble wird vorbereitet …',
    previousScramble: 'Vorheriger Scramble',
    nextScramble: 'Nächster Scramble',
    scrambledCube: 'Der verdrehte Würfel, Weiß oben und Grün vorn',
    last: 'Zuletzt',
    opensSolve: 'Öffnet den Solve',
    deleteSolve: 'Solve löschen',
    source: 'Zeitnahme',
    sources: {
      screen: 'Bildschirm',
      stackmat: 'Stack-Timer',
      smartcube: 'Smart Cube',
    },
    calls: {
      eight: '8 Sekunden',
      twelve: '12 Sekunden',
    },
    pad: {
      idle: 'Timer, {{time}}. Versuch beginnen',
      inspecting: 'Inspektion läuft. Solve starten',
      running: 'Solve läuft. Timer stoppen',
    },
    prompts: {
      tapToInspect: 'Tippen zum Inspizieren',
      holdToStart: 'Halten, zum Starten loslassen',
      keepHolding: 'Weiter halten …',
      release: 'Bereit. Loslassen startet',
      startDevice: 'Starte am Stack-Timer',
      turnToStart: 'Der erste Zug startet die Zeit',
      scrambleThenTurn: 'Verdrehen, dann loslegen',
      tapToStop: 'Würfel getrennt. Tippen zum Stoppen',
    },
    notSaved: 'Noch nicht gespeichert: {{times}}. Prüfe den freien Speicher.',
    offScramble:
      'Der Würfel entsprach beim Start nicht dem Scramble. Dieser Solve zählt nicht.',
    inspectionPenalty: {
      plus2: '{{time}} + 2.00: Die Inspektion dauerte {{inspection}} s.',
      dnf: 'DNF: Die Inspektion erreichte 17 s.',
    },
    remarks: {
      misfire:
        'Fehlstart: Zeiten unter 0.30 s oder über 24 h werden nicht gespeichert.',
      signalLost:
        'Der Stack-Timer hat keine Endzeit gemeldet. Es wurde keine gespeichert.',
      backgrounded:
        'Die Zeit lief weiter, während du nicht in der App warst. Lösche den Solve, falls sie nicht stimmt.',
      clockJumped:
        'Während des Solves war das Handy im Ruhezustand oder die Uhr wurde verstellt. Lösche ihn, falls die Zeit nicht stimmt.',
      slept:
        'DNF: Das Handy war während des Solves im Ruhezustand, die Zeit ist zu kurz.',
      unsolved: 'DNF: Der Würfel war beim Stoppen nicht gelöst.',
    },
    typed: {
      title: 'Zeit eintippen',
      label: 'Zeit',
      hint: 'Etwa 12,34, oder 1,02,50 für 1:02,50. Sie wird mit dem angezeigten Scramble gespeichert.',
      notATime: 'Das ist keine Zeit. Schreibe sie wie 12,34 oder 1:02,50.',
      needsSeparator: 'Setze das Komma, wie in 12,34.',
      outOfRange: 'Ein Solve dauert zwischen 0,30 s und 24 h.',
    },
  },
  challenge: {
    rules: 'Alle bekommen heute diesen Scramble. Du hast drei Versuche.',
    best: 'Tagesbestzeit',
    left: 'Noch übrig',
    streak: 'Tage in Folge',
    attempt: 'Versuch {{number}}',
    start: 'Versuch starten',
    noneLeft:
      'Deine drei Versuche für heute sind verbraucht. Morgen gibt es einen neuen Scramble.',
    dayOver: 'Diese Challenge ist vorbei. Geh zurück zum heutigen Scramble.',
  },
  settings: {
    language: 'Sprache',
    inspection: 'Inspektion',
    inspectionDetail: '+2 ab 15 s, DNF ab 17 s',
    voicePrompts: 'Sprachansagen',
    voicePromptsDetail: 'Nach 8 und 12 Sekunden Inspektion',
    hideTime: 'Zeit beim Lösen ausblenden',
    holdTime: 'Haltezeit',
    holdTimeDetail: 'Sekunden, bis der Timer bereit ist',
    shorterHold: 'Kürzer halten',
    longerHold: 'Länger halten',
    devicesDetail: 'Smart Cube und Stack-Timer',
    theme: 'Design',
    themes: {
      system: 'System',
      light: 'Hell',
      dark: 'Dunkel',
    },
    about: 'Über Turnsplit',
  },
  reminder: {
    title: 'Challenge-Erinnerung',
    daily: 'Täglich erinnern',
    time: 'Uhrzeit',
    refused:
      'Erlaube Turnsplit Mitteilungen, sonst kann es dich nicht erinnern.',
    body: 'Der heutige Scramble wartet auf dich.',
  },
  purchases: {
    title: 'Käufe',
    pitch:
      'Premium bringt die 41 F2L-Fälle und deine Aufgabenergebnisse, die älter als 30 Tage sind.',
    owned: 'Du hast Premium.',
    buy: 'Premium für {{price}} kaufen',
    restore: 'Käufe wiederherstellen',
    nothingToRestore: 'Im Store gibt es keinen Kauf zum Wiederherstellen.',
    failed:
      'Der Kauf konnte nicht bestätigt werden, nichts hat sich geändert. Falls du bezahlt hast, stelle ihn später wieder her.',
  },
};

export const lead = {en, es, pt, de};
