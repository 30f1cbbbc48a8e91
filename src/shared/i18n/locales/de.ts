import type {Translations} from './en';

export const de: Translations = {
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
    penalties: {
      none: 'OK',
      plus2: '+2',
      dnf: 'DNF',
    },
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
    recorded:
      'Der Würfel benennt Züge mit Weiß oben und Grün vorn. Ein Zug ohne @ms macht die Phasenzeiten zu Schätzungen.',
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
  sessions: {
    deleted: 'Session gelöscht',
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
  smartCube: {
    title: 'Smart Cube',
    intro:
      'Kopple einen GAN, MoYu, QiYi, GoCube, Rubik’s Connected oder Giiker, um deine Solves zu stoppen und jeden Zug aufzuzeichnen. Dreh zuerst eine Seite, um ihn zu wecken.',
    pair: 'Koppeln',
    forget: 'Diesen Cube vergessen',
    battery: 'Akku {{percent}} %',
    markSolved: 'Mein Cube ist gelöst',
    outOfStep:
      'Wenn das Bild nicht zu deinem Cube passt, löse ihn und tippe unten.',
    noInspection:
      'Die Inspektion wurde abgebrochen, weil kein Cube verbunden ist.',
    status: {
      connecting: 'Wird verbunden …',
      connected: 'Verbunden',
      failed: 'Nicht verbunden',
    },
    picture: {
      solved: 'Dein Cube, gelöst',
      unsolved: 'Dein Cube, ungelöst',
    },
    noCube: {
      off: 'Bluetooth ist aus',
      unreachable: 'Weck deinen Cube mit einem Zug',
      other: 'Kein Cube verbunden',
    },
    guide: {
      unsolved: 'Cube lösen oder zurücksetzen',
      hold: 'Weiß oben, Grün vorn',
      progress: 'Scramble: {{done}} von {{total}}',
      astray: 'Falscher Zug. So geht es zurück:',
      tapToInspect: 'Scramble fertig. Tippe zur Inspektion auf den Timer.',
      turnToStart: 'Scramble fertig. Dein erster Zug startet den Timer.',
    },
    scan: {
      unstarted: 'Cubes suchen',
      another: 'Anderen Cube suchen',
      scanning: 'Suche läuft …',
      ended: 'Erneut suchen',
      tapToPair: 'Zum Koppeln tippen',
      nothing:
        'Kein Cube gefunden. Dreh eine Seite, um ihn zu wecken, und schließe andere Apps, die mit ihm verbunden sind.',
    },
    mac: {
      label: 'MAC-Adresse',
      invalid: 'Eine Adresse hat 12 Zeichen, jeweils 0–9 oder A–F.',
      wrong:
        'Der Cube hat auf diese Adresse nicht geantwortet. Prüfe sie auf Tippfehler.',
    },
    problem: {
      off: 'Bluetooth ist aus. Schalte es in den Einstellungen deines Handys ein.',
      denied:
        'Turnsplit braucht deine Erlaubnis, um den Cube zu finden. Versuch es erneut und wähle „Erlauben“. Ältere Android-Handys fragen nach dem Standort, den Turnsplit nie abruft.',
      blocked:
        'Bluetooth ist für Turnsplit gesperrt. Erlaube in den Einstellungen deines Handys „Bluetooth“ oder „Geräte in der Nähe“ (auf älteren Android-Handys „Standort“) und versuch es erneut.',
      unsupported:
        'Diesem Handy fehlt Bluetooth Low Energy, das Smart Cubes brauchen.',
      locationOff:
        'Dieses Handy findet Bluetooth-Geräte nur bei eingeschaltetem Standort. Schalte ihn ein und suche erneut.',
      scanFailed:
        'Die Suche konnte nicht starten. Warte eine halbe Minute und suche erneut.',
      unreachable:
        'Der Cube schläft oder ist außer Reichweite. Dreh in der Nähe des Handys eine Seite, dann verbindet er sich wieder.',
      silent:
        'Der Cube antwortet nicht. Dreh eine Seite und prüfe seinen Akku.',
      unknownModel:
        'Turnsplit kann dieses Modell nicht lesen. Vergiss es, um einen anderen Cube zu koppeln.',
      smallPackets:
        'Das Handy kürzt die Nachrichten des Cubes. Schalte Bluetooth aus und wieder ein und versuch es erneut.',
      needsMac:
        'Dieser Cube antwortet nur auf seine MAC-Adresse. Du findest sie in der App des Herstellers und gibst sie nur einmal ein.',
    },
  },
  stackTimer: {
    title: 'Stack-Timer',
    intro:
      'Schließe deinen Timer an die Mikrofonbuchse oder einen USB-Audioadapter an. Es wird kein Ton gespeichert oder gesendet.',
    check: 'Signal prüfen',
    stop: 'Prüfung beenden',
    level: 'Signalpegel',
    compare:
      'Starte deinen Timer: Hier sollte dieselbe Zeit stehen. Es wird nichts gespeichert.',
    advice:
      'Schalte den Timer ein und prüfe das Kabel. Es muss zum Mikrofonkontakt eines 4-poligen Steckers oder eines USB-Audioadapters führen.',
    status: {
      searching: 'Timer wird gesucht',
      notDetected: 'Timer nicht erkannt',
      connected: 'Timer verbunden',
      needsReset: 'Setze deinen Timer zurück',
    },
    fellBack: 'Auf den Bildschirm umgestellt. {{reason}}',
    microphone: {
      denied: 'Ein Stack-Timer braucht Mikrofonzugriff, der abgelehnt wurde.',
      blocked: 'Ein Stack-Timer braucht Mikrofonzugriff.',
      unavailable:
        'Ein Stack-Timer braucht einen Mikrofoneingang, aber es ist keiner verfügbar.',
    },
  },
  account: {
    title: 'Konto',
    signedOut:
      'Deine Solves sind nur auf diesem Handy. Melde dich an, um sie zu sichern und auf deinen anderen Geräten zu haben.',
    localOnly: 'Deine Solves sind nur auf diesem Handy.',
    nothingPending: 'Keine offenen Änderungen',
    pending_one: '{{count, number}} Änderung wartet',
    pending_other: '{{count, number}} Änderungen warten',
    neverSynced: 'Noch nicht synchronisiert',
    lastSynced: 'Zuletzt synchronisiert: {{when}}',
    syncNow: 'Jetzt synchronisieren',
    syncing: 'Wird synchronisiert',
    refused_one:
      'Der Server hat {{count, number}} Änderung nicht angenommen. Sie bleibt auf diesem Handy. Synchronisiere, um es erneut zu versuchen.',
    refused_other:
      'Der Server hat {{count, number}} Änderungen nicht angenommen. Sie bleiben auf diesem Handy. Synchronisiere, um es erneut zu versuchen.',
    restoredSession: 'Gerettete Solves',
    signInFromSettings:
      'Die Synchronisierung pausiert. Melde dich in den Einstellungen neu an.',
    export: 'Kontodaten herunterladen',
    signOut: 'Abmelden',
    signOutMessage:
      'Deine Solves bleiben in deinem Konto. Du siehst sie wieder, sobald du dich anmeldest.',
    signOutUnsent_one:
      '{{count, number}} Änderung wurde noch nicht gesendet. Sie bleibt auf diesem Handy und wird gesendet, sobald du dich hier wieder anmeldest.',
    signOutUnsent_other:
      '{{count, number}} Änderungen wurden noch nicht gesendet. Sie bleiben auf diesem Handy und werden gesendet, sobald du dich hier wieder anmeldest.',
    delete: 'Konto und Daten löschen',
    deleteMessage:
      'Das Konto {{email}} wird mit allen Solves, Algorithmen und Ergebnissen vom Server und von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
    clear: 'Daten auf diesem Handy löschen',
    clearMessage:
      'Alle Solves, Ergebnisse und Einstellungen auf diesem Handy werden gelöscht, auch nicht gesendete Änderungen abgemeldeter Konten. Was schon in einem Konto ist, bleibt dort. Das lässt sich nicht rückgängig machen.',
    stalled: {
      unreachable:
        'Keine Verbindung zum Server. Deine Änderungen sind hier gespeichert und werden später gesendet.',
      serverFailed:
        'Der Server hat ein Problem. Deine Änderungen sind hier gespeichert und werden später gesendet.',
      phoneFailed:
        'Die Synchronisierung konnte auf diesem Handy nicht speichern. Prüfe den freien Speicher.',
    },
    failures: {
      unreachable:
        'Keine Verbindung zum Server. Prüfe dein Netz und versuche es erneut.',
      serverFailed:
        'Der Server hat ein Problem. Versuche es gleich noch einmal.',
      signInRequired:
        'Melde dich neu an, um weiter zu synchronisieren. Deine Solves sind auf diesem Handy sicher.',
      wrongCode:
        'Der Code ist falsch oder gilt nicht mehr. Prüfe ihn oder fordere einen neuen an.',
      mailFailed:
        'Die E-Mail konnte nicht gesendet werden. Prüfe die Adresse und versuche es erneut.',
      tooManyRequests_one: 'Zu viele Versuche. Warte {{count}} Minute.',
      tooManyRequests_other: 'Zu viele Versuche. Warte {{count}} Minuten.',
    },
  },
  signIn: {
    emailTitle: 'Deine Solves auf jedem Gerät',
    emailMessage:
      'Du bekommst einen Code per E-Mail, ganz ohne Passwort. Für eine neue Adresse wird ein Konto angelegt.',
    email: 'E-Mail-Adresse',
    badEmail: 'Gib eine Adresse wie name@example.com ein.',
    send: 'Code senden',
    privacy:
      'Deine Adresse dient nur zum Anmelden. Du kannst dein Konto jederzeit in den Einstellungen löschen.',
    codeTitle: 'Sieh in dein Postfach',
    codeSent: 'Wir haben einen Code an {{email}} gesendet.',
    codeResent:
      'Wir haben einen neuen Code an {{email}} gesendet. Nur der neueste gilt.',
    code: '{{digits}}-stelliger Code',
    codeHint: 'Er gilt {{minutes}} Minuten. Keine E-Mail? Sieh im Spam nach.',
    shortCode: 'Der Code hat {{digits}} Ziffern.',
    resend: 'Neuen Code senden',
    changeEmail: 'Andere Adresse verwenden',
    mergeTitle: 'Daten dieses Handys übernehmen?',
    mergeMessage:
      'Was du auf diesem Handy gespeichert hast, kann ins Konto {{email}} umziehen, zu den Solves, die schon dort sind.',
    offer: {
      solves: 'Solves',
      others: 'Weitere Einträge',
    },
    merge: 'In mein Konto übernehmen',
    keepApart: 'Getrennt lassen',
    keepApartNote:
      'Lässt du sie getrennt, wird nichts gelöscht. Du siehst sie wieder, wenn du dich abmeldest.',
  },
  algorithms: {
    set: 'Algorithmen-Set',
    summary: 'Gelernt: {{learned}} von {{total}} · Im Training: {{learning}}',
    diagram: 'Diagramm von {{name}}',
    status: 'Status',
    statuses: {
      notStarted: 'Offen',
      learning: 'Im Training',
      learned: 'Gelernt',
    },
    standard: 'Standard',
    own: 'Eigener',
    primary: 'Bevorzugt',
    moves_one: '{{count}} Zug',
    moves_other: '{{count}} Züge',
    add: 'Algorithmus hinzufügen',
    yourAlg: 'Dein Algorithmus',
    addHint: 'Er darf aus jedem Winkel beginnen.',
    remove: '{{alg}} löschen',
    removed: 'Algorithmus gelöscht',
    problems: {
      empty: 'Gib die Züge des Algorithmus ein.',
      tooLong: 'Ein Algorithmus darf höchstens {{limit}} Züge haben.',
      known: 'Dieser Algorithmus steht schon in der Liste.',
      unsolved:
        'Diese Züge lösen {{name}} aus keinem Winkel. Prüfe sie auf Tippfehler.',
      otherCase: 'Diese Züge lösen {{other}}, nicht {{name}}.',
    },
    premium: {
      title: 'F2L gehört zu Premium',
      message:
        'Mit Premium kommen die 41 F2L-Fälle in die Sammlung und den Trainer. OLL und PLL sind kostenlos.',
      action: 'Premium in den Einstellungen holen',
    },
    groups: {
      basicInsert: 'Grundfall',
      apart: 'Steine getrennt',
      joined: 'Steine verbunden',
      cornerUp: 'Cross-Farbe oben',
      cornerInSlot: 'Ecke im Slot',
      edgeInSlot: 'Kante im Slot',
      bothInSlot: 'Beide im Slot',
      dot: 'Punkt',
      square: 'Quadrat',
      lightning: 'Blitz',
      fish: 'Fisch',
      knight: 'Springerzug',
      edgesOriented: 'Kreuz',
      cornersOriented: 'Ecken orientiert',
      awkward: 'Awkward-Form',
      pShape: 'P-Form',
      tShape: 'T-Form',
      cShape: 'C-Form',
      wShape: 'W-Form',
      lShape: 'L-Form',
      line: 'Linie',
      edgesOnly: 'Nur Kanten',
      cornersOnly: 'Nur Ecken',
      adjacentSwap: 'Nachbartausch',
      diagonalSwap: 'Diagonaltausch',
      doubleCycle: 'Doppelzyklus',
    },
  },
  trainer: {
    due_one: '{{count}} Karte heute fällig',
    due_other: '{{count}} Karten heute fällig',
    dueTomorrow_one: '{{count}} Karte morgen fällig',
    dueTomorrow_other: '{{count}} Karten morgen fällig',
    caughtUp: 'Alles erledigt',
    noCards: 'Noch keine Karten',
    howToGetCards:
      'Öffne einen Fall in der Sammlung und setze seinen Status auf „Im Training“. Er wird hier zu einer Karte, die heute fällig ist.',
    chooseCases: 'Fälle auswählen',
    notInDeck: 'Wähle „Im Training“, um diesen Fall im Trainer zu üben.',
    newCard: 'Neue Karte',
    interval_one: 'Intervall: {{count}} Tag',
    interval_other: 'Intervall: {{count}} Tage',
    nextToday: 'Nächste Wiederholung: heute',
    nextTomorrow: 'Nächste Wiederholung: morgen',
    nextOn: 'Nächste Wiederholung: {{date}}',
    reviewEarly_one: 'Karte von morgen vorziehen',
    reviewEarly_other: '{{count}} Karten von morgen vorziehen',
    setUp: 'Setup: Gelb oben, Grün vorn',
    reveal: 'Algorithmus zeigen',
    grade: 'Wie lief es?',
    grades: {
      again: 'Nochmal',
      hard: 'Schwer',
      good: 'Gut',
      easy: 'Leicht',
    },
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
  },
  cfop: {
    solverSummary: 'Findet das kürzeste Cross',
    predictorSummary: 'Die Fälle nach deinem Cross',
    scramble: 'Scramble',
    scrambleHint: 'Mit Weiß oben und Grün vorn.',
    crossMoves: 'Dein Cross',
    crossHint: 'Mit Rotationen: z2 bringt Weiß nach unten.',
    colour: 'Cross-Farbe',
    enterScramble: 'Gib einen Scramble ein',
    solverEmpty:
      'Tippe oder füge ihn oben ein, um alle kürzesten Cross-Lösungen zu sehen.',
    enterCross: 'Gib einen Scramble und dein Cross ein',
    predictorEmpty:
      'Du siehst dann den F2L-Fall jedes Paars und welches OLL und PLL folgen.',
    bottom: 'Unten',
    front: 'Vorn',
    rotation: 'Rotation',
    alreadySolved: 'Dieses Cross ist schon gelöst',
    shortest_one: 'Kürzestes Cross: {{count}} Zug',
    shortest_other: 'Kürzestes Cross: {{count}} Züge',
    solutions_one: '{{count}} Lösung. Tippe sie an, um zu sehen, was folgt.',
    solutions_other:
      '{{count}} Lösungen. Tippe eine an, um zu sehen, was folgt.',
    showMore: 'Mehr anzeigen',
    wrongEdges_one: 'Noch kein Cross. Diese Kante ist falsch: {{edges}}.',
    wrongEdges_other: 'Noch kein Cross. Diese Kanten sind falsch: {{edges}}.',
    otherCross: 'Ein anderes Cross ist gelöst: {{colour}}.',
    useOtherCross: 'Verwenden',
    afterCross: 'Die Paare nach deinem Cross',
    continuation: 'So kann es weitergehen',
    dependsOnOrder:
      'Diese Fälle folgen nur, wenn du die Paare in dieser Reihenfolge und mit diesen Algorithmen löst.',
    solved: 'Schon gelöst',
    stuck: {
      corner: 'Ecke in anderem Slot',
      edge: 'Kante in anderem Slot',
      both: 'Beide in anderem Slot',
    },
    frees: {
      corner: 'holt die Ecke heraus',
      edge: 'holt die Kante heraus',
      both: 'holt beide heraus',
    },
    ollSkip: 'OLL-Skip',
    pllSkip: 'PLL-Skip',
  },
  scope: {
    intro:
      'Turnsplit stoppt deine Solves und hält fest, wie du in fünf Aufgaben abschneidest.',
    covers: {
      heading: 'Was die App misst',
      performance:
        'Sie misst nur Leistung: deine Zeiten und deine Punktzahlen in den Aufgaben.',
      brain: 'Sie nutzt keine Aufzeichnung der Hirnaktivität.',
      correlation:
        'Korrelation ist keine Kausalität. Ändern sich eine Punktzahl und deine Zeiten gemeinsam, zeigt das nicht, dass das eine das andere verursacht hat.',
    },
    noClaims: {
      heading: 'Was sie nicht behauptet',
      intelligence: 'Keine Steigerung von Intelligenz oder IQ.',
      academic: 'Kein akademischer oder kreativer Nutzen.',
      transfer:
        'Kein Ferntransfer vom Cuben oder von diesen Aufgaben auf andere Fähigkeiten.',
      clinical: 'Keine klinische Validität. Eine Punktzahl ist keine Diagnose.',
    },
  },
  sources: {
    study:
      'Die fünf Aufgabenarten stammen aus einer Studie, die das EEG von 13 erfahrenen männlichen Speedcubern aufgezeichnet hat. Ihre Zusammenfassung nennt Korrelationen zwischen EEG-Power und der Leistung in den Aufgaben. Sie nennt kein Training, keine Kontrollgruppe und keinen Zusammenhang zwischen Punktzahlen und Solve-Zeiten.',
    ownVersions:
      'Die Aufgaben in Turnsplit sind eigene Fassungen dieser fünf Arten. Deshalb zeigt die App keine Normwerte oder Perzentile.',
    openFailed: 'Der Link ließ sich nicht öffnen. Such den DOI auf doi.org.',
    topics: {
      study: 'Die fünf Aufgaben',
      tower: 'Turm von London',
      angles: 'Linienwinkel',
      memory: 'Paare merken',
      aiming: 'Zielbewegungen',
      transfer: 'Kein Ferntransfer',
      repetition: 'Verteilte Wiederholung (SM-2)',
      scrambles: 'Scrambles',
    },
  },
  performance: {
    intro:
      'Fünf kurze Aufgaben mit je 0 bis 100 Punkten. Vergleiche eine Punktzahl nur mit deinen früheren.',
    lastScore: 'Letzte Punktzahl',
    noResults: 'Noch kein Ergebnis. Tippe zum Ausprobieren.',
    noRecentResults:
      'Kein Ergebnis in den letzten {{days}} Tagen. Tippe zum Ausprobieren.',
    trend: 'Verlauf',
    trendLabel_one:
      'Verlauf von {{count}} Ergebnis, letzte Punktzahl {{score}}',
    trendLabel_other:
      'Verlauf von {{count}} Ergebnissen, letzte Punktzahl {{score}}',
    hidden_one:
      'Die kostenlose Version zeigt die letzten {{days}} Tage. {{count}} älteres Ergebnis bleibt gespeichert und ist in deinem Export enthalten.',
    hidden_other:
      'Die kostenlose Version zeigt die letzten {{days}} Tage. {{count}} ältere Ergebnisse bleiben gespeichert und sind in deinem Export enthalten.',
    unlock: 'Premium ansehen',
    scopeHint: 'Was Turnsplit misst und was es nicht behauptet',
    sourcesHint: 'Die Forschung hinter den Aufgaben',
  },
  task: {
    howItWorks: 'So geht’s',
    start: 'Starten',
    again: 'Noch einmal',
    progress: '{{current}} von {{total}}',
    leavingSavesNothing:
      'Wenn du vor dem Ende zurückgehst oder die App wechselst, wird nichts gespeichert.',
    interrupted:
      'Die Aufgabe wurde unterbrochen, deshalb wurde nichts gespeichert. Starte neu, wenn du bereit bist.',
    score: 'Punktzahl',
    outOf100: 'von 100',
    saveFailed: 'Dieses Ergebnis ließ sich nicht speichern.',
    saveAgain: 'Erneut speichern',
    metrics: {
      moves: 'Züge / Minimum',
      solvedInMinimum: 'Im Minimum gelöst',
      meanPlanningMs: 'Mittlere Planungszeit',
      correct: 'Richtig',
      meanResponseMs: 'Mittlere Antwortzeit',
      span: 'Merkspanne in Paaren',
      errors: 'Fehler',
      pairsFound: 'Gefundene Paare',
      hits: 'Treffer',
      misses: 'Fehlversuche',
      meanDeviationPx: 'Mittlere Abweichung',
      planAccuracy: 'Plangenauigkeit',
      executionMs: 'Ausführungszeit',
      plannedMoves: 'Geplante Züge',
      madeMoves: 'Ausgeführte Züge',
      countedByCube: 'Vom Smart Cube gezählt',
      crossSolved: 'Cross gelöst',
      shortestMoves: 'Kürzestes Cross',
      planningMs: 'Planungszeit',
    },
    percent: '{{value}} %',
    yes: 'Ja',
    no: 'Nein',
    tol: {
      name: 'Turm von London',
      measures: 'Planung',
      steps: {
        first: 'Bau das Ziel mit so wenigen Zügen wie möglich nach.',
        second:
          'Tippe auf einen Stab, um die oberste Kugel anzuheben, und auf einen anderen, um sie abzulegen. Die Stäbe fassen drei, zwei und eine.',
        third:
          'Plane vor dem ersten Zug. Auf eine Übung folgen 12 Probleme, die zählen.',
      },
      practice: 'Übung',
      goal: 'Ziel',
      moves: 'Züge: {{moves}}',
      minimum: 'Es geht in {{minimum}} Zügen.',
      pegFull: 'Dieser Stab ist voll.',
      solved: 'In {{moves}} Zügen gelöst.',
      peg: 'Stab {{number}}: {{balls}}',
      lifted: '{{peg}}. Oberste Kugel angehoben',
      empty: 'leer',
      balls: {
        circle: 'Kreis',
        triangle: 'Dreieck',
        square: 'Quadrat',
      },
    },
    angle: {
      name: 'Linienwinkel',
      measures: 'Räumliches Urteil',
      steps: {
        first:
          'Eine kurze Linie geht von einem Punkt aus. Darunter liegt ein Fächer aus 15 nummerierten Linien.',
        second:
          'Tippe auf die Nummer der Fächerlinie, die in dieselbe Richtung zeigt.',
        third:
          'Es gibt 15 Fragen. Deine Zeit wird erfasst, aber nur richtige Antworten geben Punkte.',
      },
      question: 'Welche Linie hat diese Richtung?',
      figure: 'Eine Linie über einem Fächer aus 15 nummerierten Linien',
    },
    memory: {
      name: 'Paare merken',
      measures: 'Räumliches Arbeitsgedächtnis',
      steps: {
        first:
          'Deck je zwei Karten auf und finde die Paare. Die Raster wachsen von 2 auf 12 Paare.',
        second:
          'Ein Fehlgriff zählt nur als Fehler, wenn du die zweite Karte oder das Gegenstück der ersten schon gesehen hast.',
        third:
          'Vier Fehler in einem Raster beenden die Aufgabe. Deine Merkspanne ist das größte gelöste Raster.',
      },
      errors: 'Fehler: {{errors}} von {{limit}}',
      status: {
        playing: 'Finde die {{pairs}} Paare.',
        cleared: 'Alle {{pairs}} Paare gefunden.',
        failed: 'Das war der vierte Fehler.',
      },
      card: {
        covered: 'Karte {{number}}, verdeckt',
        open: 'Karte {{number}}: {{face}}',
        matched: 'Karte {{number}}, gefunden: {{face}}',
      },
      faces: {
        anchor: 'Anker',
        bell: 'Glocke',
        bicycle: 'Fahrrad',
        crown: 'Krone',
        fish: 'Fisch',
        heart: 'Herz',
        home: 'Haus',
        key: 'Schlüssel',
        leaf: 'Blatt',
        music: 'Noten',
        star: 'Stern',
        umbrella: 'Schirm',
      },
    },
    motor: {
      name: 'Feinmotorik',
      measures: 'Bewegungskontrolle',
      steps: {
        first: 'Tippe 15 Sekunden lang jeden Punkt so mittig wie möglich an.',
        second:
          'Fahr weitere 15 Sekunden lang jede Bahn vom Punkt zum Ring nach, ohne abzusetzen oder sie zu verlassen.',
        third:
          'Nimm einen Finger. Die Zeit läuft jeweils, sobald du den ersten Punkt berührst.',
      },
      tap: 'Tippe auf jeden Punkt.',
      trace: 'Fahr vom Punkt zum Ring.',
      timeUp: 'Die Zeit ist um.',
      secondsLeft: 'Noch {{seconds}} s',
      tally: 'Treffer: {{hits}} von {{tries}}',
    },
    cubeplan: {
      name: 'Planen und ausführen',
      measures: 'Planung und Ausführung am Würfel',
      prompts: {
        scramble: 'Scramble einen gelösten Würfel.',
        plan: 'Plane das weiße Cross.',
        execute: 'Löse das weiße Cross.',
        report: 'Wie viele Züge hast du gemacht?',
      },
      grip: 'Weiß oben, Grün vorn',
      startPlanning: 'Planung starten',
      scrambled: 'Gescrambelt. Starte die Planung, wenn du bereit bist.',
      byHand: 'Ohne Smart Cube messen',
      stopped: 'Gestoppt',
      howMany: 'Wie viele Züge brauchst du?',
      noCross: 'Das Cross hat nicht geklappt',
      steps: {
        first:
          'Scramble einen gelösten Würfel wie gezeigt, mit Weiß oben und Grün vorn.',
        second:
          'Plane das weiße Cross, ohne zu drehen, und gib die Zahl der Züge an. Eine halbe Drehung oder ein Slice ist ein Zug.',
        third:
          'Löse das Cross auf Zeit. Ein verbundener Smart Cube zählt deine Züge, sonst gibst du sie selbst an.',
      },
    },
  },
};
