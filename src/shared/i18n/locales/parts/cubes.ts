const en = {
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
    picture: {solved: 'Your cube, solved', unsolved: 'Your cube, not solved'},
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
};

const es: typeof en = {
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
    picture: {solved: 'Tu cubo, resuelto', unsolved: 'Tu cubo, sin resolver'},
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
};

const pt: typeof en = {
  smartCube: {
    title: 'Cubo inteligente',
    intro:
      'Pareie um cubo GAN, MoYu, QiYi, GoCube, Rubik’s Connected ou Giiker para cronometrar e registrar cada giro. Antes, gire uma face para ativá-lo.',
    pair: 'Parear',
    forget: 'Esquecer este cubo',
    battery: 'Bateria {{percent}}%',
    markSolved: 'Meu cubo está resolvido',
    outOfStep:
      'Se a imagem não bater com o seu cubo, resolva-o e toque abaixo.',
    noInspection: 'A inspeção foi cancelada porque não há cubo conectado.',
    status: {
      connecting: 'Conectando…',
      connected: 'Conectado',
      failed: 'Desconectado',
    },
    picture: {
      solved: 'Seu cubo, resolvido',
      unsolved: 'Seu cubo, não resolvido',
    },
    noCube: {
      off: 'O Bluetooth está desligado',
      unreachable: 'Gire uma face para ativar o cubo',
      other: 'Nenhum cubo conectado',
    },
    guide: {
      unsolved: 'Resolva ou redefina o cubo',
      hold: 'Branco em cima, verde na frente',
      progress: 'Embaralhamento: {{done}} de {{total}}',
      astray: 'Giro errado. Corrija com:',
      tapToInspect: 'Embaralhado. Toque no cronômetro para inspecionar.',
      turnToStart: 'Embaralhado. Seu primeiro giro inicia o cronômetro.',
    },
    scan: {
      unstarted: 'Procurar cubos',
      another: 'Procurar outro cubo',
      scanning: 'Procurando…',
      ended: 'Procurar de novo',
      tapToPair: 'Toque para parear',
      nothing:
        'Nenhum cubo foi encontrado. Gire uma face para ativá-lo e feche qualquer outro app conectado a ele.',
    },
    mac: {
      label: 'Endereço MAC',
      invalid: 'Um endereço tem 12 caracteres, de 0 a 9 ou de A a F.',
      wrong:
        'O cubo não respondeu a este endereço. Confira se há erro de digitação.',
    },
    problem: {
      off: 'O Bluetooth está desligado. Ligue-o nos ajustes do celular.',
      denied:
        'O Turnsplit precisa da sua permissão para encontrar o cubo. Tente de novo e escolha Permitir. Androids antigos pedem a localização, que o Turnsplit nunca consulta.',
      blocked:
        'O Bluetooth está bloqueado para o Turnsplit. Nos ajustes do celular, permita Bluetooth ou Dispositivos por perto (Localização em Androids antigos) e tente de novo.',
      unsupported:
        'Este celular não tem Bluetooth Low Energy, de que os cubos inteligentes precisam.',
      locationOff:
        'Este celular só encontra dispositivos Bluetooth com a localização ligada. Ligue-a e procure de novo.',
      scanFailed:
        'Não foi possível iniciar a busca. Espere meio minuto e procure de novo.',
      unreachable:
        'O cubo está em repouso ou fora de alcance. Gire uma face perto do celular e ele se reconecta.',
      silent: 'O cubo não responde. Gire uma face e confira a bateria.',
      unknownModel:
        'O Turnsplit não consegue ler este modelo. Esqueça-o para parear outro cubo.',
      smallPackets:
        'O celular está cortando as mensagens do cubo. Desligue e ligue o Bluetooth e tente de novo.',
      needsMac:
        'Este cubo só responde ao próprio endereço MAC. Procure-o no app do fabricante e digite-o uma única vez.',
    },
  },
};

const de: typeof en = {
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
    picture: {solved: 'Dein Cube, gelöst', unsolved: 'Dein Cube, ungelöst'},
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
};

export const cubes = {en, es, pt, de};
