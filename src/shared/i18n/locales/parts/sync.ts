const en = {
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
    offer: {solves: 'Solves', others: 'Other items'},
    merge: 'Add to my account',
    keepApart: 'Keep separate',
    keepApartNote:
      'If you keep it separate, nothing is deleted. You see it again when you sign out.',
  },
};

const es: typeof en = {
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
    offer: {solves: 'Resoluciones', others: 'Otros datos'},
    merge: 'Añadir a mi cuenta',
    keepApart: 'Mantener aparte',
    keepApartNote:
      'Si los mantienes aparte, no se elimina nada. Volverás a verlos al cerrar sesión.',
  },
};

const pt: typeof en = {
  account: {
    title: 'Conta',
    signedOut:
      'Seus solves estão só neste celular. Entre para ter uma cópia deles e vê-los nos seus outros aparelhos.',
    localOnly: 'Seus solves estão só neste celular.',
    nothingPending: 'Nenhuma alteração pendente',
    pending_one: '{{count, number}} alteração pendente',
    pending_other: '{{count, number}} alterações pendentes',
    neverSynced: 'Ainda não sincronizado',
    lastSynced: 'Última sincronização: {{when}}',
    syncNow: 'Sincronizar agora',
    syncing: 'Sincronizando',
    refused_one:
      'O servidor não aceitou {{count, number}} alteração. Ela continua neste celular. Sincronize para tentar de novo.',
    refused_other:
      'O servidor não aceitou {{count, number}} alterações. Elas continuam neste celular. Sincronize para tentar de novo.',
    restoredSession: 'Solves recuperados',
    signInFromSettings: 'A sincronização parou. Entre de novo em Ajustes.',
    export: 'Baixar dados da conta',
    signOut: 'Sair',
    signOutMessage:
      'Seus solves continuam na sua conta. Você os verá de novo quando entrar.',
    signOutUnsent_one:
      '{{count, number}} alteração ainda não foi enviada. Ela fica neste celular e será enviada quando você entrar aqui de novo.',
    signOutUnsent_other:
      '{{count, number}} alterações ainda não foram enviadas. Elas ficam neste celular e serão enviadas quando você entrar aqui de novo.',
    delete: 'Excluir conta e dados',
    deleteMessage:
      'Isso exclui a conta {{email}} com todos os solves, algoritmos e resultados, do servidor e deste celular. Não dá para desfazer.',
    clear: 'Apagar dados deste celular',
    clearMessage:
      'Isso exclui todos os solves, resultados e ajustes deste celular, inclusive alterações não enviadas de contas que saíram aqui. O que já está em uma conta continua lá. Não dá para desfazer.',
    stalled: {
      unreachable:
        'Sem conexão com o servidor. Suas alterações estão salvas aqui e serão enviadas depois.',
      serverFailed:
        'O servidor está com um problema. Suas alterações estão salvas aqui e serão enviadas depois.',
      phoneFailed:
        'A sincronização não conseguiu salvar neste celular. Verifique o espaço livre.',
    },
    failures: {
      unreachable:
        'Sem conexão com o servidor. Verifique a sua e tente de novo.',
      serverFailed:
        'O servidor está com um problema. Tente de novo em instantes.',
      signInRequired:
        'Entre de novo para continuar sincronizando. Seus solves estão seguros neste celular.',
      wrongCode:
        'O código está errado ou não vale mais. Confira ou peça um novo.',
      mailFailed:
        'Não foi possível enviar o e-mail. Confira o endereço e tente de novo.',
      tooManyRequests_one: 'Muitas tentativas. Aguarde {{count}} minuto.',
      tooManyRequests_other: 'Muitas tentativas. Aguarde {{count}} minutos.',
    },
  },
  signIn: {
    emailTitle: 'Seus solves em todos os aparelhos',
    emailMessage:
      'Enviamos um código por e-mail, sem senha. Se o endereço for novo, criamos uma conta.',
    email: 'Endereço de e-mail',
    badEmail: 'Digite um endereço como nome@example.com.',
    send: 'Enviar código',
    privacy:
      'Seu endereço só é usado para entrar. Você pode excluir sua conta em Ajustes quando quiser.',
    codeTitle: 'Confira seu e-mail',
    codeSent: 'Enviamos um código para {{email}}.',
    codeResent: 'Enviamos outro código para {{email}}. Só o mais recente vale.',
    code: 'Código de {{digits}} dígitos',
    codeHint: 'Vale por {{minutes}} minutos. Não chegou? Veja no spam.',
    shortCode: 'O código tem {{digits}} dígitos.',
    resend: 'Enviar outro código',
    changeEmail: 'Usar outro endereço',
    mergeTitle: 'Adicionar os dados deste celular?',
    mergeMessage:
      'O que você salvou neste celular pode ir para {{email}}, junto com os solves que já estão lá.',
    offer: {solves: 'Solves', others: 'Outros itens'},
    merge: 'Adicionar à minha conta',
    keepApart: 'Manter separados',
    keepApartNote:
      'Se ficarem separados, nada é excluído. Você os verá de novo ao sair da conta.',
  },
};

const de: typeof en = {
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
    offer: {solves: 'Solves', others: 'Weitere Einträge'},
    merge: 'In mein Konto übernehmen',
    keepApart: 'Getrennt lassen',
    keepApartNote:
      'Lässt du sie getrennt, wird nichts gelöscht. Du siehst sie wieder, wenn du dich abmeldest.',
  },
};

export const sync = {en, es, pt, de};
