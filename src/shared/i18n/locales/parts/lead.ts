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
  settings: {
    language: 'Language',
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
  settings: {
    language: 'Idioma',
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
  settings: {
    language: 'Idioma',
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
  settings: {
    language: 'Sprache',
  },
};

export const lead = {en, es, pt, de};
