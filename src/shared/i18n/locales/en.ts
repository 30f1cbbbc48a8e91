export const en = {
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
    penalties: {
      none: 'OK',
      plus2: '+2',
      dnf: 'DNF',
    },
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
    recorded:
      'The cube names its turns with white on top and green in front. Add one without @ms and the phase times become estimates.',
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
  sessions: {
    deleted: 'Session deleted',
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
  smartCube: {
    title: 'Smart cube',
    intro:
      'Pair a GAN, MoYu, QiYi, GoCube, Rubik’s Connected or Giiker cube to time your solves and record every turn. Turn a face to wake it first.',
    pair: 'Pair',
    forget: 'Forget this cube',
    battery: 'Battery {{percent}}%',
    markSolved: 'My cube is solved',
    outOfStep:
      'If the picture doesn’t match your cube, solve it and tap below.',
    noInspection: 'Inspection was cancelled because no cube is connected.',
    status: {
      connecting: 'Connecting…',
      connected: 'Connected',
      failed: 'Not connected',
    },
    picture: {
      solved: 'Your cube, solved',
      unsolved: 'Your cube, not solved',
    },
    noCube: {
      off: 'Bluetooth is off',
      unreachable: 'Turn a face to wake your cube',
      other: 'No cube connected',
    },
    guide: {
      unsolved: 'Solve or reset the cube',
      hold: 'White on top, green in front',
      progress: 'Scramble: {{done}} of {{total}}',
      astray: 'Wrong turn. Get back with:',
      tapToInspect: 'Scrambled. Tap the timer to inspect.',
      turnToStart: 'Scrambled. Your first turn starts the timer.',
    },
    scan: {
      unstarted: 'Search for cubes',
      another: 'Search for another cube',
      scanning: 'Searching…',
      ended: 'Search again',
      tapToPair: 'Tap to pair',
      nothing:
        'No cube was found. Turn a face to wake it, and close any other app that is connected to it.',
    },
    mac: {
      label: 'MAC address',
      invalid: 'An address has 12 characters, each 0–9 or A–F.',
      wrong: 'The cube did not answer to this address. Check it for a typo.',
    },
    problem: {
      off: 'Bluetooth is off. Switch it on in your phone’s settings.',
      denied:
        'Turnsplit needs your permission to find the cube. Try again and choose Allow. Older Android phones ask for location, which Turnsplit never reads.',
      blocked:
        'Bluetooth is blocked for Turnsplit. In your phone’s settings, allow Bluetooth or Nearby devices (Location on older Android phones), then try again.',
      unsupported:
        'This phone lacks Bluetooth Low Energy, which smart cubes need.',
      locationOff:
        'This phone only finds Bluetooth devices while Location is on. Switch it on and search again.',
      scanFailed:
        'The search could not start. Wait half a minute and search again.',
      unreachable:
        'The cube is asleep or out of range. Turn a face near the phone and it will reconnect.',
      silent: 'The cube is not answering. Turn a face, and check its battery.',
      unknownModel:
        'Turnsplit can’t read this model. Forget it to pair another cube.',
      smallPackets:
        'The phone is cutting the cube’s messages short. Switch Bluetooth off and on, then try again.',
      needsMac:
        'This cube only answers to its MAC address. Look it up in the maker’s app and enter it once.',
    },
  },
  stackTimer: {
    title: 'Stack timer',
    intro:
      'Plug your timer into the microphone jack or a USB audio adapter. No audio is saved or sent.',
    check: 'Check the signal',
    stop: 'Stop listening',
    level: 'Signal level',
    compare: 'Run your timer: the time here should match it. Nothing is saved.',
    advice:
      'Switch the timer on and check the cable. It must reach the microphone contact of a 4-pole plug or a USB audio adapter.',
    status: {
      searching: 'Listening for your timer',
      notDetected: 'Timer not detected',
      connected: 'Timer connected',
      needsReset: 'Reset your timer',
    },
    fellBack: 'Switched to the screen. {{reason}}',
    microphone: {
      denied: 'A stack timer needs microphone access, which was denied.',
      blocked: 'A stack timer needs microphone access.',
      unavailable:
        'A stack timer needs a microphone input, and none is available.',
    },
  },
  account: {
    title: 'Account',
    signedOut:
      'Your solves are only on this phone. Sign in to back them up and have them on your other devices.',
    localOnly: 'Your solves are only on this phone.',
    nothingPending: 'No changes waiting',
    pending_one: '{{count, number}} change waiting',
    pending_other: '{{count, number}} changes waiting',
    neverSynced: 'Not synced yet',
    lastSynced: 'Last synced {{when}}',
    syncNow: 'Sync now',
    syncing: 'Syncing',
    refused_one:
      'The server did not accept {{count, number}} change. It stays on this phone. Sync now to try again.',
    refused_other:
      'The server did not accept {{count, number}} changes. They stay on this phone. Sync now to try again.',
    restoredSession: 'Recovered solves',
    signInFromSettings: 'Sync has stopped. Sign in again in Settings.',
    export: 'Download account data',
    signOut: 'Sign out',
    signOutMessage:
      'Your solves stay in your account. You will see them again when you sign in.',
    signOutUnsent_one:
      '{{count, number}} change has not been sent yet. It stays on this phone, and is sent when you sign in here again.',
    signOutUnsent_other:
      '{{count, number}} changes have not been sent yet. They stay on this phone, and are sent when you sign in here again.',
    delete: 'Delete account and data',
    deleteMessage:
      'This deletes the account {{email}} with all its solves, algorithms and results, from the server and from this phone. It can’t be undone.',
    clear: 'Clear this phone',
    clearMessage:
      'This deletes every solve, result and setting on this phone, including unsent changes of accounts that signed out here. What is already in an account stays there. It can’t be undone.',
    stalled: {
      unreachable:
        'No connection to the server. Your changes are saved here and will be sent later.',
      serverFailed:
        'The server has a problem. Your changes are saved here and will be sent later.',
      phoneFailed:
        'Sync could not save on this phone. Check your free storage.',
    },
    failures: {
      unreachable: 'No connection to the server. Check yours and try again.',
      serverFailed: 'The server has a problem. Try again in a moment.',
      signInRequired:
        'Sign in again to keep syncing. Your solves are safe on this phone.',
      wrongCode:
        'That code is wrong or no longer valid. Check it, or send a new one.',
      mailFailed:
        'The email could not be sent. Check the address and try again.',
      tooManyRequests_one: 'Too many tries. Wait {{count}} minute.',
      tooManyRequests_other: 'Too many tries. Wait {{count}} minutes.',
    },
  },
  signIn: {
    emailTitle: 'Your solves on every device',
    emailMessage:
      'We email you a code, so there is no password. A new address gets a new account.',
    email: 'Email address',
    badEmail: 'Enter an address like name@example.com.',
    send: 'Send code',
    privacy:
      'Your address is used only for signing in. You can delete your account in Settings at any time.',
    codeTitle: 'Check your email',
    codeSent: 'We sent a code to {{email}}.',
    codeResent: 'We sent a new code to {{email}}. Only the newest one works.',
    code: '{{digits}}-digit code',
    codeHint: 'It works for {{minutes}} minutes. No email? Look in your spam.',
    shortCode: 'The code has {{digits}} digits.',
    resend: 'Send a new code',
    changeEmail: 'Use another address',
    mergeTitle: 'Add this phone’s data?',
    mergeMessage:
      'What you saved on this phone can move into {{email}}, beside the solves that are already there.',
    offer: {
      solves: 'Solves',
      others: 'Other items',
    },
    merge: 'Add to my account',
    keepApart: 'Keep separate',
    keepApartNote:
      'If you keep it separate, nothing is deleted. You see it again when you sign out.',
  },
  algorithms: {
    set: 'Algorithm set',
    summary: 'Learned: {{learned}} of {{total}} · Learning: {{learning}}',
    diagram: 'Diagram of {{name}}',
    status: 'Status',
    statuses: {
      notStarted: 'Not started',
      learning: 'Learning',
      learned: 'Learned',
    },
    standard: 'Standard',
    own: 'Yours',
    primary: 'Primary',
    moves_one: '{{count}} move',
    moves_other: '{{count}} moves',
    add: 'Add an algorithm',
    yourAlg: 'Your algorithm',
    addHint: 'It may start from any angle.',
    remove: 'Delete {{alg}}',
    removed: 'Algorithm deleted',
    problems: {
      empty: 'Enter the algorithm’s moves.',
      tooLong: 'An algorithm can have {{limit}} moves at most.',
      known: 'This algorithm is already in the list.',
      unsolved:
        'These moves don’t solve {{name}} from any angle. Check them for a slip.',
      otherCase: 'These moves solve {{other}}, not {{name}}.',
    },
    premium: {
      title: 'F2L is part of Premium',
      message:
        'Premium adds the 41 F2L cases to the library and the trainer. OLL and PLL are free.',
      action: 'Get Premium in Settings',
    },
    groups: {
      basicInsert: 'Basic insert',
      apart: 'Pieces apart',
      joined: 'Pieces touching',
      cornerUp: 'Cross colour up',
      cornerInSlot: 'Corner in the slot',
      edgeInSlot: 'Edge in the slot',
      bothInSlot: 'Both in the slot',
      dot: 'Dot',
      square: 'Square',
      lightning: 'Lightning bolt',
      fish: 'Fish',
      knight: 'Knight move',
      edgesOriented: 'Cross',
      cornersOriented: 'Corners oriented',
      awkward: 'Awkward shape',
      pShape: 'P shape',
      tShape: 'T shape',
      cShape: 'C shape',
      wShape: 'W shape',
      lShape: 'L shape',
      line: 'Line',
      edgesOnly: 'Edges only',
      cornersOnly: 'Corners only',
      adjacentSwap: 'Adjacent swap',
      diagonalSwap: 'Diagonal swap',
      doubleCycle: 'Double cycle',
    },
  },
  trainer: {
    due_one: '{{count}} card due today',
    due_other: '{{count}} cards due today',
    dueTomorrow_one: '{{count}} card due tomorrow',
    dueTomorrow_other: '{{count}} cards due tomorrow',
    caughtUp: 'All caught up',
    noCards: 'No cards yet',
    howToGetCards:
      'Open a case in the library and set its status to “Learning”. It becomes a card here, due today.',
    chooseCases: 'Choose cases',
    notInDeck: 'Choose “Learning” to drill this case in the trainer.',
    newCard: 'New card',
    interval_one: 'Interval: {{count}} day',
    interval_other: 'Interval: {{count}} days',
    nextToday: 'Next review: today',
    nextTomorrow: 'Next review: tomorrow',
    nextOn: 'Next review: {{date}}',
    reviewEarly_one: 'Review tomorrow’s card now',
    reviewEarly_other: 'Review tomorrow’s {{count}} cards now',
    setUp: 'Set-up: yellow on top, green in front',
    reveal: 'Show algorithm',
    grade: 'How did it go?',
    grades: {
      again: 'Again',
      hard: 'Hard',
      good: 'Good',
      easy: 'Easy',
    },
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
  cfop: {
    solverSummary: 'Finds the shortest cross',
    predictorSummary: 'The cases that follow your cross',
    scramble: 'Scramble',
    scrambleHint: 'With white on top and green in front.',
    crossMoves: 'Your cross',
    crossHint: 'Include rotations: z2 puts white at the bottom.',
    colour: 'Cross colour',
    enterScramble: 'Enter a scramble',
    solverEmpty: 'Type or paste it above to see every shortest cross.',
    enterCross: 'Enter a scramble and your cross',
    predictorEmpty:
      'You’ll see each pair’s F2L case, and the OLL and PLL that follow.',
    bottom: 'Hold at the bottom',
    front: 'In front',
    rotation: 'Rotation',
    alreadySolved: 'This cross is already solved',
    shortest_one: 'Shortest cross: {{count}} move',
    shortest_other: 'Shortest cross: {{count}} moves',
    solutions_one: '{{count}} solution. Tap it to see what follows.',
    solutions_other: '{{count}} solutions. Tap one to see what follows.',
    showMore: 'Show more',
    wrongEdges_one: 'No cross yet. This edge is wrong: {{edges}}.',
    wrongEdges_other: 'No cross yet. These edges are wrong: {{edges}}.',
    otherCross: 'Another cross is solved: {{colour}}.',
    useOtherCross: 'Use it',
    afterCross: 'The pairs after your cross',
    continuation: 'One way to finish',
    dependsOnOrder:
      'These cases follow only if you solve the pairs in this order, with these algorithms.',
    solved: 'Already solved',
    stuck: {
      corner: 'Corner in another slot',
      edge: 'Edge in another slot',
      both: 'Both in another slot',
    },
    frees: {
      corner: 'frees the corner',
      edge: 'frees the edge',
      both: 'frees both pieces',
    },
    ollSkip: 'OLL skip',
    pllSkip: 'PLL skip',
  },
  scope: {
    intro: 'Turnsplit times your solves and records how you do on five tasks.',
    covers: {
      heading: 'What it measures',
      performance:
        'It measures performance only: your times and your task scores.',
      brain: 'It uses no brain recording.',
      correlation:
        'Correlation is not causation. If a score and your times change together, that does not show that one caused the other.',
    },
    noClaims: {
      heading: 'What it does not claim',
      intelligence: 'No gain in intelligence or IQ.',
      academic: 'No academic or creative benefit.',
      transfer: 'No far transfer from cubing or these tasks to other skills.',
      clinical: 'No clinical validity. A score is not a diagnosis.',
    },
  },
  sources: {
    study:
      'The five kinds of task come from a study that recorded EEG from 13 experienced male speedcubers. Its abstract reports correlations between EEG power and task performance. It reports no training, no control group and no link between task scores and solve times.',
    ownVersions:
      'Turnsplit’s tasks are its own versions of those five kinds, so it shows no norms or percentiles.',
    openFailed: 'The link could not be opened. Look up the DOI at doi.org.',
    topics: {
      study: 'The five tasks',
      tower: 'Tower of London',
      angles: 'Line Angles',
      memory: 'Memory Match',
      aiming: 'Aimed movement',
      transfer: 'No far transfer',
      repetition: 'Spaced repetition (SM-2)',
      scrambles: 'Scrambles',
    },
  },
  performance: {
    intro:
      'Five short tasks, each scored from 0 to 100. Compare a score only with your own earlier ones.',
    lastScore: 'Last score',
    noResults: 'No results yet. Tap to try it.',
    noRecentResults: 'No results in the last {{days}} days. Tap to try it.',
    trend: 'Trend',
    trendLabel_one: 'Trend of {{count}} result, last score {{score}}',
    trendLabel_other: 'Trend of {{count}} results, last score {{score}}',
    hidden_one:
      'The free tier shows the last {{days}} days. {{count}} older result is kept and is part of your export.',
    hidden_other:
      'The free tier shows the last {{days}} days. {{count}} older results are kept and are part of your export.',
    unlock: 'See Premium',
    scopeHint: 'What Turnsplit measures, and what it does not claim',
    sourcesHint: 'The research behind the tasks',
  },
  task: {
    howItWorks: 'How it works',
    start: 'Start',
    again: 'Try again',
    progress: '{{current}} of {{total}}',
    leavingSavesNothing:
      'If you leave or switch apps before the end, nothing is saved.',
    interrupted:
      'The task was interrupted, so nothing was saved. Start again when you are ready.',
    score: 'Score',
    outOf100: 'of 100',
    saveFailed: 'This result could not be saved.',
    saveAgain: 'Save again',
    metrics: {
      moves: 'Moves / minimum',
      solvedInMinimum: 'Solved in the minimum',
      meanPlanningMs: 'Mean planning time',
      correct: 'Correct',
      meanResponseMs: 'Mean response time',
      span: 'Span in pairs',
      errors: 'Errors',
      pairsFound: 'Pairs found',
      hits: 'Hits',
      misses: 'Misses',
      meanDeviationPx: 'Mean deviation',
      planAccuracy: 'Plan accuracy',
      executionMs: 'Execution time',
      plannedMoves: 'Moves planned',
      madeMoves: 'Moves made',
      countedByCube: 'Counted by a smart cube',
      crossSolved: 'Cross solved',
      shortestMoves: 'Shortest cross',
      planningMs: 'Planning time',
    },
    percent: '{{value}}%',
    yes: 'Yes',
    no: 'No',
    tol: {
      name: 'Tower of London',
      measures: 'Planning',
      steps: {
        first: 'Make your pegs look like the goal in as few moves as you can.',
        second:
          'Tap a peg to lift its top ball, then tap another to drop it. The pegs hold three, two and one.',
        third:
          'Plan before your first move. One practice problem comes first, then 12 that count.',
      },
      practice: 'Practice',
      goal: 'Goal',
      moves: 'Moves: {{moves}}',
      minimum: 'It can be done in {{minimum}} moves.',
      pegFull: 'That peg is full.',
      solved: 'Solved in {{moves}} moves.',
      peg: 'Peg {{number}}: {{balls}}',
      lifted: '{{peg}}. Top ball lifted',
      empty: 'empty',
      balls: {
        circle: 'circle',
        triangle: 'triangle',
        square: 'square',
      },
    },
    angle: {
      name: 'Line Angles',
      measures: 'Visuospatial judgment',
      steps: {
        first:
          'A short line starts at a dot. Below it is a fan of 15 numbered lines.',
        second: 'Tap the number of the fan line that points the same way.',
        third:
          'There are 15 items. Your time is recorded, but only correct answers score.',
      },
      question: 'Which line points the same way?',
      figure: 'A line above a fan of 15 numbered lines',
    },
    memory: {
      name: 'Memory Match',
      measures: 'Spatial working memory',
      steps: {
        first:
          'Turn over two cards at a time to find the pairs. The grids grow from 2 pairs to 12.',
        second:
          'A mismatch is an error only if you had already seen the second card or the first one’s partner.',
        third:
          'Four errors on one grid end the task. Your span is the largest grid you clear.',
      },
      errors: 'Errors: {{errors}} of {{limit}}',
      status: {
        playing: 'Find the {{pairs}} pairs.',
        cleared: 'All {{pairs}} pairs found.',
        failed: 'That was the fourth error.',
      },
      card: {
        covered: 'Card {{number}}, face down',
        open: 'Card {{number}}: {{face}}',
        matched: 'Card {{number}}, paired: {{face}}',
      },
      faces: {
        anchor: 'anchor',
        bell: 'bell',
        bicycle: 'bicycle',
        crown: 'crown',
        fish: 'fish',
        heart: 'heart',
        home: 'home',
        key: 'key',
        leaf: 'leaf',
        music: 'music',
        star: 'star',
        umbrella: 'umbrella',
      },
    },
    motor: {
      name: 'Fine Motor',
      measures: 'Motor control',
      steps: {
        first:
          'For 15 seconds, tap each dot as close to its centre as you can.',
        second:
          'For 15 more, trace each lane from the dot to the ring without lifting your finger or leaving the lane.',
        third:
          'Use one finger. Each clock starts when you touch the first dot.',
      },
      tap: 'Tap each dot.',
      trace: 'Trace from the dot to the ring.',
      timeUp: 'Time is up.',
      secondsLeft: '{{seconds}} s left',
      tally: 'Hits: {{hits}} of {{tries}}',
    },
    cubeplan: {
      name: 'Plan and Execute',
      measures: 'Cube planning and execution',
      prompts: {
        scramble: 'Scramble a solved cube.',
        plan: 'Plan the white cross.',
        execute: 'Solve the white cross.',
        report: 'How many moves did you make?',
      },
      grip: 'White on top, green in front',
      startPlanning: 'Start planning',
      scrambled: 'Scrambled. Start planning when you are ready.',
      byHand: 'Time without the smart cube',
      stopped: 'Stopped',
      howMany: 'How many moves will it take?',
      noCross: 'I did not get the cross',
      steps: {
        first:
          'Scramble a solved cube as shown, with white on top and green in front.',
        second:
          'Plan the white cross without turning, and say how many moves it takes. A half turn or a slice is one move.',
        third:
          'Solve the cross against the clock. A connected smart cube counts your moves; otherwise you say how many you made.',
      },
    },
  },
};

export type Translations = typeof en;
