const en = {
  sessions: {
    title: 'Sessions',
    firstName: 'Practice',
    picker: 'Session: {{name}}',
    solves_zero: 'No solves',
    solves_one: '{{count, number}} solve',
    solves_other: '{{count, number}} solves',
    new: 'New session',
    name: 'Name',
    nameLength: 'Use 1 to {{most}} characters.',
    rename: 'Rename session',
    renameNamed: 'Rename {{name}}',
    deleteNamed: 'Delete {{name}}',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage_zero: 'It has no solves.',
    deleteMessage_one:
      '{{count, number}} solve will be deleted with it. This can’t be undone.',
    deleteMessage_other:
      '{{count, number}} solves will be deleted with it. This can’t be undone.',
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
      single: 'Best single',
      ao5: 'Best ao5',
      ao12: 'Best ao12',
      ao100: 'Best ao100',
    },
    mean: 'Mean',
    meanOf_one:
      'The mean counts {{finished, number}} of {{count, number}} solve.',
    meanOf_other:
      'The mean counts {{finished, number}} of {{count, number}} solves.',
    solves: 'Solves',
    time: 'Time',
    chart: 'Chart of the session’s times and rolling ao12, by solve number',
    row: 'Solve {{number}}: {{result}}, ao5 {{ao5}}, ao12 {{ao12}}, {{note}}',
    notCounted: 'Not counted: other scramble',
    noSolves: 'No solves in this session',
    noSolvesHint: 'Time a solve, or import your csTimer history in Settings.',
    toTimer: 'Go to the timer',
    openBests: 'Personal bests',
    newBest_one: 'New PB: {{categories}}',
    newBest_other: 'New PBs: {{categories}}',
    needsSolves: 'Finish {{size}} solves in a row in one session',
    bestsRule:
      'Every session counts, except the daily challenge. An average opens its last solve.',
    noBests: 'No personal bests yet',
    noBestsHint: 'Your first finished solve sets one.',
  },
  backup: {
    title: 'Backup',
    export: 'Export',
    exportHint: 'All your data as a JSON file',
    import: 'Import',
    importHint: 'A Turnsplit or csTimer export, up to {{limit}} MB',
    working: {
      exporting: 'Preparing the export',
      reading: 'Reading the file',
      importing: 'Importing',
    },
    review: 'Import from {{source}}',
    toAdd: 'Will be added',
    toLeaveOut: 'Will be left out',
    nothingNew: 'This file has nothing new to add.',
    keepsYours: 'Nothing that you already have will change.',
    shortened_one:
      '{{count, number}} comment will be cut to {{most}} characters.',
    shortened_other:
      '{{count, number}} comments will be cut to {{most}} characters.',
    garbled:
      'Some letters in this file are not UTF-8 and will be lost. If you have the export as it was first saved, pick that.',
    added: {
      solves: 'Solves',
      sessions: 'Sessions',
      others: 'Settings and training records',
    },
    leftOut: {
      known: 'Solves that you already have',
      otherPuzzles: 'Solves of other puzzles or events',
      misfires: 'Misfires: under 0.3 s or over 24 h',
      unreadable: 'Damaged entries',
      splits:
        'Split times that are not the seven CFOP phases (their solves come in)',
    },
    imported: 'Import finished',
    notImported: 'Nothing was imported',
    exportFailed: 'The export failed. Check your free storage and try again.',
    problems: {
      empty: 'The file is empty. Export it again and pick the new file.',
      wrongFile:
        'This is not a Turnsplit or csTimer export. In csTimer, use “Export to file”.',
      cutOff:
        'The file is cut off or damaged. Export it again and pick the new file.',
      notUtf8:
        'The file is not UTF-8 text. Pick the export as it was first saved.',
      tooLarge: 'The file is larger than the limit of {{limit}} MB.',
      newerVersion:
        'A newer Turnsplit made this file. Update the app, then import it.',
      notOpened:
        'The file could not be opened. Save it on this phone and try again.',
      notSaved:
        'The data could not be saved. Check your free storage and try again.',
    },
  },
};

const es: typeof en = {
  sessions: {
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
};

const pt: typeof en = {
  sessions: {
    title: 'Sessões',
    firstName: 'Treino',
    picker: 'Sessão: {{name}}',
    solves_zero: 'Sem solves',
    solves_one: '{{count, number}} solve',
    solves_other: '{{count, number}} solves',
    new: 'Nova sessão',
    name: 'Nome',
    nameLength: 'Use de 1 a {{most}} caracteres.',
    rename: 'Renomear sessão',
    renameNamed: 'Renomear {{name}}',
    deleteNamed: 'Excluir {{name}}',
    deleteTitle: 'Excluir “{{name}}”?',
    deleteMessage_zero: 'Ela não tem solves.',
    deleteMessage_one:
      'Isso também exclui {{count, number}} solve. Não dá para desfazer.',
    deleteMessage_other:
      'Isso também exclui {{count, number}} solves. Não dá para desfazer.',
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
      single: 'Melhor single',
      ao5: 'Melhor ao5',
      ao12: 'Melhor ao12',
      ao100: 'Melhor ao100',
    },
    mean: 'Média',
    meanOf_one:
      'A média conta {{finished, number}} de {{count, number}} solve.',
    meanOf_other:
      'A média conta {{finished, number}} de {{count, number}} solves.',
    solves: 'Solves',
    time: 'Tempo',
    chart: 'Gráfico dos tempos e do ao12 da sessão, por número de solve',
    row: 'Solve {{number}}: {{result}}, ao5 {{ao5}}, ao12 {{ao12}}, {{note}}',
    notCounted: 'Não conta: outro embaralhamento',
    noSolves: 'Ainda não há solves nesta sessão',
    noSolvesHint:
      'Cronometre um solve ou importe seu histórico do csTimer nas Configurações.',
    toTimer: 'Ir para o timer',
    openBests: 'Recordes',
    newBest_one: 'Novo PB: {{categories}}',
    newBest_other: 'Novos PBs: {{categories}}',
    needsSolves: 'Complete {{size}} solves em sequência em uma sessão',
    bestsRule:
      'Todas as sessões contam, menos o desafio diário. Uma média abre seu último solve.',
    noBests: 'Você ainda não tem recordes',
    noBestsHint: 'Seu primeiro solve completo já marca um.',
  },
  backup: {
    title: 'Backup',
    export: 'Exportar',
    exportHint: 'Todos os seus dados em um arquivo JSON',
    import: 'Importar',
    importHint:
      'Uma exportação do Turnsplit ou do csTimer, de até {{limit}} MB',
    working: {
      exporting: 'Preparando a exportação',
      reading: 'Lendo o arquivo',
      importing: 'Importando',
    },
    review: 'Importar do {{source}}',
    toAdd: 'Será adicionado',
    toLeaveOut: 'Ficará de fora',
    nothingNew: 'Este arquivo não tem nada novo.',
    keepsYours: 'Nada do que você já tem vai mudar.',
    shortened_one:
      '{{count, number}} comentário será cortado para {{most}} caracteres.',
    shortened_other:
      '{{count, number}} comentários serão cortados para {{most}} caracteres.',
    garbled:
      'Algumas letras deste arquivo não são UTF-8 e serão perdidas. Se você tiver a exportação original, escolha essa.',
    added: {
      solves: 'Solves',
      sessions: 'Sessões',
      others: 'Configurações e dados de treino',
    },
    leftOut: {
      known: 'Solves que você já tem',
      otherPuzzles: 'Solves de outros puzzles ou modalidades',
      misfires: 'Disparos falsos: menos de 0,3 s ou mais de 24 h',
      unreadable: 'Registros danificados',
      splits: 'Parciais que não são as sete fases do CFOP (os solves entram)',
    },
    imported: 'Importação concluída',
    notImported: 'Nada foi importado',
    exportFailed:
      'Não foi possível exportar. Confira o espaço livre e tente de novo.',
    problems: {
      empty: 'O arquivo está vazio. Exporte de novo e escolha o novo arquivo.',
      wrongFile:
        'Esta não é uma exportação do Turnsplit nem do csTimer. No csTimer, exporte para um arquivo.',
      cutOff:
        'O arquivo está incompleto ou danificado. Exporte de novo e escolha o novo arquivo.',
      notUtf8:
        'O arquivo não é texto UTF-8. Escolha a exportação como foi salva originalmente.',
      tooLarge: 'O arquivo passa do limite de {{limit}} MB.',
      newerVersion:
        'Este arquivo é de uma versão mais nova do Turnsplit. Atualize o app e importe de novo.',
      notOpened:
        'Não foi possível abrir o arquivo. Salve-o neste celular e tente de novo.',
      notSaved:
        'Não foi possível salvar os dados. Confira o espaço livre e tente de novo.',
    },
  },
};

const de: typeof en = {
  sessions: {
    title: 'Sessions',
    firstName: 'Training',
    picker: 'Session: {{name}}',
    solves_zero: 'Keine Solves',
    solves_one: '{{count, number}} Solve',
    solves_other: '{{count, number}} Solves',
    new: 'Neue Session',
    name: 'Name',
    nameLength: 'Verwende 1 bis {{most}} Zeichen.',
    rename: 'Session umbenennen',
    renameNamed: '{{name}} umbenennen',
    deleteNamed: '{{name}} löschen',
    deleteTitle: '„{{name}}“ löschen?',
    deleteMessage_zero: 'Sie enthält keine Solves.',
    deleteMessage_one:
      '{{count, number}} Solve wird mitgelöscht. Das lässt sich nicht rückgängig machen.',
    deleteMessage_other:
      '{{count, number}} Solves werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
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
      single: 'Beste Single',
      ao5: 'Bester ao5',
      ao12: 'Bester ao12',
      ao100: 'Bester ao100',
    },
    mean: 'Mittelwert',
    meanOf_one:
      'Mittelwert aus {{finished, number}} von {{count, number}} Solve.',
    meanOf_other:
      'Mittelwert aus {{finished, number}} von {{count, number}} Solves.',
    solves: 'Solves',
    time: 'Zeit',
    chart:
      'Diagramm der Zeiten und des gleitenden ao12 der Session, nach Solve-Nummer',
    row: 'Solve {{number}}: {{result}}, ao5 {{ao5}}, ao12 {{ao12}}, {{note}}',
    notCounted: 'Zählt nicht: anderer Scramble',
    noSolves: 'Keine Solves in dieser Session',
    noSolvesHint:
      'Stoppe einen Solve oder importiere deinen csTimer-Verlauf in den Einstellungen.',
    toTimer: 'Zum Timer',
    openBests: 'Bestzeiten',
    newBest_one: 'Neue PB: {{categories}}',
    newBest_other: 'Neue PBs: {{categories}}',
    needsSolves: 'Beende {{size}} Solves in Folge in einer Session',
    bestsRule:
      'Alle Sessions zählen, außer der täglichen Challenge. Ein Average öffnet seinen letzten Solve.',
    noBests: 'Noch keine Bestzeiten',
    noBestsHint: 'Dein erster beendeter Solve setzt die erste.',
  },
  backup: {
    title: 'Backup',
    export: 'Exportieren',
    exportHint: 'Alle deine Daten als JSON-Datei',
    import: 'Importieren',
    importHint: 'Ein Export aus Turnsplit oder csTimer, bis {{limit}} MB',
    working: {
      exporting: 'Export wird vorbereitet',
      reading: 'Datei wird gelesen',
      importing: 'Import läuft',
    },
    review: 'Import aus {{source}}',
    toAdd: 'Wird hinzugefügt',
    toLeaveOut: 'Wird ausgelassen',
    nothingNew: 'Diese Datei enthält nichts Neues.',
    keepsYours: 'Was du schon hast, bleibt unverändert.',
    shortened_one:
      '{{count, number}} Kommentar wird auf {{most}} Zeichen gekürzt.',
    shortened_other:
      '{{count, number}} Kommentare werden auf {{most}} Zeichen gekürzt.',
    garbled:
      'Einige Zeichen dieser Datei sind kein UTF-8 und gehen verloren. Wähle den ursprünglichen Export, falls du ihn hast.',
    added: {
      solves: 'Solves',
      sessions: 'Sessions',
      others: 'Einstellungen und Trainingsdaten',
    },
    leftOut: {
      known: 'Solves, die du schon hast',
      otherPuzzles: 'Solves anderer Puzzles oder Disziplinen',
      misfires: 'Fehlstarts: unter 0,3 s oder über 24 h',
      unreadable: 'Beschädigte Einträge',
      splits:
        'Zwischenzeiten, die nicht den sieben CFOP-Phasen folgen (ihre Solves kommen mit)',
    },
    imported: 'Import abgeschlossen',
    notImported: 'Nichts wurde importiert',
    exportFailed:
      'Der Export ist fehlgeschlagen. Prüfe den freien Speicher und versuche es erneut.',
    problems: {
      empty:
        'Die Datei ist leer. Exportiere noch einmal und wähle die neue Datei.',
      wrongFile:
        'Das ist kein Export aus Turnsplit oder csTimer. Wähle in csTimer den Export in eine Datei.',
      cutOff:
        'Die Datei ist abgeschnitten oder beschädigt. Exportiere noch einmal und wähle die neue Datei.',
      notUtf8:
        'Die Datei ist kein UTF-8-Text. Wähle den Export so, wie er gespeichert wurde.',
      tooLarge: 'Die Datei ist größer als die erlaubten {{limit}} MB.',
      newerVersion:
        'Die Datei stammt aus einer neueren Turnsplit-Version. Aktualisiere die App und importiere sie dann.',
      notOpened:
        'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Handy und versuche es erneut.',
      notSaved:
        'Die Daten ließen sich nicht speichern. Prüfe den freien Speicher und versuche es erneut.',
    },
  },
};

export const history = {en, es, pt, de};
