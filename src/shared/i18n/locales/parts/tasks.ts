const en = {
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

const es: typeof en = {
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
    percent: '{{value}}\u00a0%',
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

const pt: typeof en = {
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

const de: typeof en = {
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
    percent: '{{value}}\u00a0%',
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

export const tasks = {en, es, pt, de};
