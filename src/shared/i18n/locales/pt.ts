import type {Translations} from './en';

export const pt: Translations = {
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
    penalties: {
      none: 'OK',
      plus2: '+2',
      dnf: 'DNF',
    },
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
    recorded:
      'O cubo nomeia os giros com o branco em cima e o verde na frente. Se você incluir um sem @ms, os tempos das fases viram estimativas.',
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
  sessions: {
    deleted: 'Sessão excluída',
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
    offer: {
      solves: 'Solves',
      others: 'Outros itens',
    },
    merge: 'Adicionar à minha conta',
    keepApart: 'Manter separados',
    keepApartNote:
      'Se ficarem separados, nada é excluído. Você os verá de novo ao sair da conta.',
  },
  algorithms: {
    set: 'Conjunto de algoritmos',
    summary: 'Aprendidos: {{learned}} de {{total}} · Em treino: {{learning}}',
    diagram: 'Diagrama de {{name}}',
    status: 'Status',
    statuses: {
      notStarted: 'Pendente',
      learning: 'Em treino',
      learned: 'Aprendido',
    },
    standard: 'Padrão',
    own: 'Seu',
    primary: 'Principal',
    moves_one: '{{count}} movimento',
    moves_other: '{{count}} movimentos',
    add: 'Adicionar um algoritmo',
    yourAlg: 'Seu algoritmo',
    addHint: 'Pode começar de qualquer ângulo.',
    remove: 'Excluir {{alg}}',
    removed: 'Algoritmo excluído',
    problems: {
      empty: 'Digite os movimentos do algoritmo.',
      tooLong: 'Um algoritmo pode ter no máximo {{limit}} movimentos.',
      known: 'Este algoritmo já está na lista.',
      unsolved:
        'Estes movimentos não resolvem {{name}} de nenhum ângulo. Confira a sequência.',
      otherCase: 'Estes movimentos resolvem {{other}}, não {{name}}.',
    },
    premium: {
      title: 'F2L faz parte do Premium',
      message:
        'O Premium adiciona os 41 casos de F2L à biblioteca e ao treino. OLL e PLL são grátis.',
      action: 'Obter o Premium em Ajustes',
    },
    groups: {
      basicInsert: 'Inserção básica',
      apart: 'Peças separadas',
      joined: 'Peças juntas',
      cornerUp: 'Cor da cruz para cima',
      cornerInSlot: 'Canto no slot',
      edgeInSlot: 'Meio no slot',
      bothInSlot: 'Ambos no slot',
      dot: 'Ponto',
      square: 'Quadrado',
      lightning: 'Raio',
      fish: 'Peixe',
      knight: 'Cavalo',
      edgesOriented: 'Cruz',
      cornersOriented: 'Cantos orientados',
      awkward: 'Forma irregular',
      pShape: 'Forma de P',
      tShape: 'Forma de T',
      cShape: 'Forma de C',
      wShape: 'Forma de W',
      lShape: 'Forma de L',
      line: 'Linha',
      edgesOnly: 'Só meios',
      cornersOnly: 'Só cantos',
      adjacentSwap: 'Troca adjacente',
      diagonalSwap: 'Troca diagonal',
      doubleCycle: 'Ciclo duplo',
    },
  },
  trainer: {
    due_one: '{{count}} cartão para hoje',
    due_other: '{{count}} cartões para hoje',
    dueTomorrow_one: '{{count}} cartão para amanhã',
    dueTomorrow_other: '{{count}} cartões para amanhã',
    caughtUp: 'Tudo em dia',
    noCards: 'Ainda sem cartões',
    howToGetCards:
      'Abra um caso da biblioteca e mude o status para “Em treino”. Ele aparece aqui como cartão para hoje.',
    chooseCases: 'Escolher casos',
    notInDeck: 'Escolha “Em treino” para praticar este caso no treino.',
    newCard: 'Cartão novo',
    interval_one: 'Intervalo: {{count}} dia',
    interval_other: 'Intervalo: {{count}} dias',
    nextToday: 'Próxima revisão: hoje',
    nextTomorrow: 'Próxima revisão: amanhã',
    nextOn: 'Próxima revisão: {{date}}',
    reviewEarly_one: 'Adiantar o cartão de amanhã',
    reviewEarly_other: 'Adiantar {{count}} cartões de amanhã',
    setUp: 'Setup: amarelo em cima, verde na frente',
    reveal: 'Mostrar algoritmo',
    grade: 'Como foi?',
    grades: {
      again: 'De novo',
      hard: 'Difícil',
      good: 'Bom',
      easy: 'Fácil',
    },
    days_one: '{{count}} dia',
    days_other: '{{count}} dias',
  },
  cfop: {
    solverSummary: 'Encontra a cruz mais curta',
    predictorSummary: 'Os casos que vêm após sua cruz',
    scramble: 'Embaralhamento',
    scrambleHint: 'Com branco em cima e verde na frente.',
    crossMoves: 'Sua cruz',
    crossHint: 'Inclua as rotações: z2 deixa o branco embaixo.',
    colour: 'Cor da cruz',
    enterScramble: 'Digite um embaralhamento',
    solverEmpty: 'Digite ou cole acima para ver todas as cruzes mais curtas.',
    enterCross: 'Digite um embaralhamento e sua cruz',
    predictorEmpty:
      'Você verá o caso de F2L de cada par, e a OLL e a PLL que vêm depois.',
    bottom: 'Embaixo',
    front: 'Na frente',
    rotation: 'Rotação',
    alreadySolved: 'Esta cruz já está resolvida',
    shortest_one: 'Cruz mais curta: {{count}} movimento',
    shortest_other: 'Cruz mais curta: {{count}} movimentos',
    solutions_one: '{{count}} solução. Toque nela para ver o que vem depois.',
    solutions_other:
      '{{count}} soluções. Toque em uma para ver o que vem depois.',
    showMore: 'Mostrar mais',
    wrongEdges_one: 'Ainda não há cruz. Este meio está errado: {{edges}}.',
    wrongEdges_other:
      'Ainda não há cruz. Estes meios estão errados: {{edges}}.',
    otherCross: 'Outra cruz está resolvida: {{colour}}.',
    useOtherCross: 'Usar essa',
    afterCross: 'Os pares após sua cruz',
    continuation: 'Uma forma de terminar',
    dependsOnOrder:
      'Estes casos só aparecem se você resolver os pares nesta ordem e com estes algoritmos.',
    solved: 'Já resolvido',
    stuck: {
      corner: 'Canto em outro slot',
      edge: 'Meio em outro slot',
      both: 'Ambos em outro slot',
    },
    frees: {
      corner: 'tira o canto',
      edge: 'tira o meio',
      both: 'tira as duas peças',
    },
    ollSkip: 'Skip de OLL',
    pllSkip: 'Skip de PLL',
  },
  scope: {
    intro:
      'O Turnsplit cronometra seus solves e registra como você se sai em cinco tarefas.',
    covers: {
      heading: 'O que ele mede',
      performance:
        'Mede apenas o desempenho: seus tempos e suas pontuações nas tarefas.',
      brain: 'Não usa nenhum registro da atividade cerebral.',
      correlation:
        'Correlação não é causalidade. Se uma pontuação e seus tempos mudam juntos, isso não mostra que uma coisa causou a outra.',
    },
    noClaims: {
      heading: 'O que ele não afirma',
      intelligence: 'Nenhum ganho de inteligência ou de QI.',
      academic: 'Nenhum benefício acadêmico ou criativo.',
      transfer:
        'Nenhuma transferência distante do cubo ou destas tarefas para outras habilidades.',
      clinical: 'Nenhuma validade clínica. Uma pontuação não é um diagnóstico.',
    },
  },
  sources: {
    study:
      'Os cinco tipos de tarefa vêm de um estudo que registrou o EEG de 13 speedcubers experientes do sexo masculino. O resumo relata correlações entre a potência do EEG e o desempenho nas tarefas. Não relata treino, grupo de controle nem relação entre as pontuações e os tempos de solve.',
    ownVersions:
      'As tarefas do Turnsplit são versões próprias desses cinco tipos, por isso ele não mostra normas nem percentis.',
    openFailed: 'Não foi possível abrir o link. Procure o DOI em doi.org.',
    topics: {
      study: 'As cinco tarefas',
      tower: 'Torre de Londres',
      angles: 'Ângulos de linhas',
      memory: 'Jogo da memória',
      aiming: 'Movimento dirigido',
      transfer: 'Sem transferência distante',
      repetition: 'Repetição espaçada (SM-2)',
      scrambles: 'Embaralhamentos',
    },
  },
  performance: {
    intro:
      'Cinco tarefas curtas, com pontuação de 0 a 100. Compare cada pontuação só com as suas anteriores.',
    lastScore: 'Última pontuação',
    noResults: 'Ainda sem resultados. Toque para experimentar.',
    noRecentResults:
      'Sem resultados nos últimos {{days}} dias. Toque para experimentar.',
    trend: 'Tendência',
    trendLabel_one:
      'Tendência de {{count}} resultado, última pontuação {{score}}',
    trendLabel_other:
      'Tendência de {{count}} resultados, última pontuação {{score}}',
    hidden_one:
      'A versão gratuita mostra os últimos {{days}} dias. {{count}} resultado mais antigo fica guardado e entra na sua exportação.',
    hidden_other:
      'A versão gratuita mostra os últimos {{days}} dias. {{count}} resultados mais antigos ficam guardados e entram na sua exportação.',
    unlock: 'Ver o Premium',
    scopeHint: 'O que o Turnsplit mede e o que não afirma',
    sourcesHint: 'A pesquisa por trás das tarefas',
  },
  task: {
    howItWorks: 'Como funciona',
    start: 'Começar',
    again: 'Repetir',
    progress: '{{current}} de {{total}}',
    leavingSavesNothing:
      'Se você sair ou trocar de app antes do fim, nada é salvo.',
    interrupted:
      'A tarefa foi interrompida e nada foi salvo. Comece de novo quando quiser.',
    score: 'Pontuação',
    outOf100: 'de 100',
    saveFailed: 'Não foi possível salvar este resultado.',
    saveAgain: 'Salvar de novo',
    metrics: {
      moves: 'Movimentos / mínimo',
      solvedInMinimum: 'Resolvidos no mínimo',
      meanPlanningMs: 'Tempo médio de planejamento',
      correct: 'Acertos',
      meanResponseMs: 'Tempo médio de resposta',
      span: 'Amplitude em pares',
      errors: 'Erros',
      pairsFound: 'Pares encontrados',
      hits: 'Acertos',
      misses: 'Erros',
      meanDeviationPx: 'Desvio médio',
      planAccuracy: 'Precisão do plano',
      executionMs: 'Tempo de execução',
      plannedMoves: 'Movimentos planejados',
      madeMoves: 'Movimentos feitos',
      countedByCube: 'Contados por um cubo inteligente',
      crossSolved: 'Cruz resolvida',
      shortestMoves: 'Cruz mais curta',
      planningMs: 'Tempo de planejamento',
    },
    percent: '{{value}}%',
    yes: 'Sim',
    no: 'Não',
    tol: {
      name: 'Torre de Londres',
      measures: 'Planejamento',
      steps: {
        first:
          'Deixe seus pinos iguais ao objetivo com o mínimo de movimentos.',
        second:
          'Toque em um pino para levantar a bola de cima e em outro para soltá-la. Cabem três, duas e uma.',
        third:
          'Planeje antes do primeiro movimento. Há um problema de treino e depois 12 que valem.',
      },
      practice: 'Treino',
      goal: 'Objetivo',
      moves: 'Movimentos: {{moves}}',
      minimum: 'Dá para fazer em {{minimum}} movimentos.',
      pegFull: 'Esse pino está cheio.',
      solved: 'Resolvido em {{moves}} movimentos.',
      peg: 'Pino {{number}}: {{balls}}',
      lifted: '{{peg}}. Bola de cima levantada',
      empty: 'vazio',
      balls: {
        circle: 'círculo',
        triangle: 'triângulo',
        square: 'quadrado',
      },
    },
    angle: {
      name: 'Ângulos de linhas',
      measures: 'Julgamento visuoespacial',
      steps: {
        first:
          'Uma linha curta sai de um ponto. Abaixo há um leque de 15 linhas numeradas.',
        second:
          'Toque no número da linha do leque que aponta na mesma direção.',
        third:
          'São 15 itens. Seu tempo é registrado, mas só os acertos pontuam.',
      },
      question: 'Qual linha aponta na mesma direção?',
      figure: 'Uma linha acima de um leque de 15 linhas numeradas',
    },
    memory: {
      name: 'Jogo da memória',
      measures: 'Memória de trabalho espacial',
      steps: {
        first:
          'Vire duas cartas por vez para achar os pares. As grades crescem de 2 a 12 pares.',
        second:
          'Cartas diferentes só contam como erro se você já tinha visto a segunda ou o par da primeira.',
        third:
          'Quatro erros em uma grade encerram a tarefa. Sua amplitude é a maior grade que você completar.',
      },
      errors: 'Erros: {{errors}} de {{limit}}',
      status: {
        playing: 'Ache os {{pairs}} pares.',
        cleared: 'Você achou os {{pairs}} pares.',
        failed: 'Esse foi o quarto erro.',
      },
      card: {
        covered: 'Carta {{number}}, virada para baixo',
        open: 'Carta {{number}}: {{face}}',
        matched: 'Carta {{number}}, par feito: {{face}}',
      },
      faces: {
        anchor: 'âncora',
        bell: 'sino',
        bicycle: 'bicicleta',
        crown: 'coroa',
        fish: 'peixe',
        heart: 'coração',
        home: 'casa',
        key: 'chave',
        leaf: 'folha',
        music: 'música',
        star: 'estrela',
        umbrella: 'guarda-chuva',
      },
    },
    motor: {
      name: 'Motricidade fina',
      measures: 'Controle motor',
      steps: {
        first:
          'Por 15 segundos, toque em cada ponto o mais perto possível do centro.',
        second:
          'Por mais 15, percorra cada faixa do ponto até o anel sem levantar o dedo nem sair dela.',
        third:
          'Use um só dedo. Cada contagem começa quando você toca no primeiro ponto.',
      },
      tap: 'Toque em cada ponto.',
      trace: 'Trace do ponto até o anel.',
      timeUp: 'O tempo acabou.',
      secondsLeft: 'Faltam {{seconds}} s',
      tally: 'Acertos: {{hits}} de {{tries}}',
    },
    cubeplan: {
      name: 'Planejar e executar',
      measures: 'Planejamento e execução no cubo',
      prompts: {
        scramble: 'Embaralhe um cubo resolvido.',
        plan: 'Planeje a cruz branca.',
        execute: 'Faça a cruz branca.',
        report: 'Quantos movimentos você fez?',
      },
      grip: 'Branco em cima, verde na frente',
      startPlanning: 'Começar a planejar',
      scrambled: 'Embaralhado. Comece a planejar quando quiser.',
      byHand: 'Cronometrar sem o cubo inteligente',
      stopped: 'Parado',
      howMany: 'Quantos movimentos vai levar?',
      noCross: 'Não consegui fazer a cruz',
      steps: {
        first:
          'Embaralhe um cubo resolvido como indicado, com o branco em cima e o verde na frente.',
        second:
          'Planeje a cruz branca sem girar e diga quantos movimentos ela leva. Um giro duplo ou de camada do meio conta como um.',
        third:
          'Faça a cruz contra o relógio. Um cubo inteligente conectado conta seus movimentos; sem ele, você informa quantos fez.',
      },
    },
  },
};
