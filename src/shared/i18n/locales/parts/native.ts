const en = {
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
};

const es: typeof en = {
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
};

const pt: typeof en = {
  stackTimer: {
    title: 'Stackmat',
    intro:
      'Conecte seu cronômetro à entrada de microfone ou a um adaptador de áudio USB. Nenhum áudio é salvo ou enviado.',
    check: 'Testar o sinal',
    stop: 'Parar de ouvir',
    level: 'Nível do sinal',
    compare:
      'Dispare seu cronômetro: o tempo aqui deve ser o mesmo. Nada é salvo.',
    advice:
      'Ligue o cronômetro e confira o cabo. Ele precisa chegar ao contato de microfone de um plugue de 4 polos ou de um adaptador de áudio USB.',
    status: {
      searching: 'Procurando seu cronômetro',
      notDetected: 'Cronômetro não detectado',
      connected: 'Cronômetro conectado',
      needsReset: 'Zere seu cronômetro',
    },
    fellBack: 'Agora você usa a tela. {{reason}}',
    microphone: {
      denied: 'O Stackmat precisa de acesso ao microfone, que foi negado.',
      blocked: 'O Stackmat precisa de acesso ao microfone.',
      unavailable:
        'O Stackmat precisa de uma entrada de microfone, e não há nenhuma disponível.',
    },
  },
};

const de: typeof en = {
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
};

export const native = {en, es, pt, de};
