export const es = {
  spellings: {
    Gen: 'Gén|Gen|Gn',
    Exod: 'Éxo|Éx|Éxod|Exo|Ex|Exodo',
    Lev: 'Lev|Lv|Levitico',
    Num: 'Núm|Num|Nm',
    Deut: 'Deut|Deu|Dt',
    Josh: 'Jos',
    Judg: 'Juec|Jue',
    Ruth: 'Rt',
    Sam: 'Sam|Sm|Sa|S',
    Kgs: 'Rey|Re|R',
    Chr: 'Crón|Cron|Cró|Cr',
    Ezra: 'Esd',
    Neh: 'Neh',
    Esth: 'Est',
    Ps: 'Salmo|Sal|Sl',
    Prov: 'Prov|Pro|Pr',
    Eccl: 'Ecl|Ecle|Ec',
    Song: 'Cantar de los Cantares|Cantar|Cant|Cnt',
    Isa: 'Isa|Is|Isaias',
    Jer: 'Jer|Jr|Jeremias',
    Lam: 'Lam|Lm',
    Ezek: 'Eze|Ezeq|Ez',
    Dan: 'Dan|Dn',
    Hos: 'Ose|Os',
    Joel: 'Jl',
    Amos: 'Am|Amos',
    Obad: 'Abd',
    Jonah: 'Jon|Jonas',
    Mic: 'Miq',
    Nah: 'Nah|Nahum',
    Hab: 'Hab',
    Zeph: 'Sof',
    Hag: 'Hag|Ageo',
    Zech: 'Zac',
    Mal: 'Mal',
    Matt: 'Mat|Mt',
    Mark: 'Mar|Marc|Mc|Mr',
    Luke: 'Luc|Lc',
    John: 'Jn',
    Acts: 'Hechos de los Apóstoles|Hech|Hch|Hec',
    Rom: 'Rom|Ro|Rm',
    Cor: 'Cor|Co',
    Gal: 'Gál|Gal|Gá|Galatas',
    Eph: 'Efe|Efes|Ef',
    Phil: 'Fil|Filip|Flp',
    Col: 'Col',
    Thess: 'Tes|Ts',
    Tim: 'Tim|Tm|Ti',
    Titus: 'Tit',
    Phlm: 'File|Filem|Flm|Filemon',
    Heb: 'Heb',
    Jas: 'Sant|Stg',
    Pet: 'Ped|Pe|P',
    Jude: 'Jud',
    Rev: 'Apoc|Apo|Ap',
  },
  ordinals: [
    '1ra|1ro|1era|1er|[Pp]rimer[ao]?',
    '2da|2do|[Ss]egund[ao]',
    '3ra|3ro|3era|3er|[Tt]ercer[ao]?',
  ],
  afterOrdinal: '(?:(?:[Ll]ibro|[Cc]arta|[Ee]pístola) )?(?:de los|de|a los|a)',
  firstly: 'primero',
  ordinalEnding: '[.]?[º°]|er|[rdtmvn]o',
  chapter: 'cap[ií]tulos del|cap[ií]tulos?|caps?',
  verse: 'vers[ií]culos del|vers[ií]culos?|versos?|vers|vv|vs|v',
  alsoOtherThanVerse: 'vs?',
  range: '(?:hasta el|al)(?: versículo)?|hasta|a',
  and: 'y',
  or: 'o',
  following: 'y siguientes|y ss|ss',
  of: 'del|de',
  within: 'en el|en',
  preposition: 'del|de|en',
  article: 'los',
  bookOf: `
    (?:el |la )?(?:libro|evangelio|carta|epístola) (?:de los|del|de|a los|a|según)(?: san)?
    san|los|la(?= (?:primera|segunda|tercera))`,
  thisChapter: '(?:(?:este|ese|dicho) )?(?:mismo )?(?:capítulo|salmo|pasaje)',
  sameChapter: 'mismo (?:capítulo|salmo)',
  otherText: `
    (?:siguiente|próximo|otro|último) (?:capítulo|salmo)
    (?:capítulo|salmo) (?:siguiente|anterior)|himnos?|canci[oó]n|poemas?
    estrofas?|coro|cantamos|enciclopedia`,
  page: 'pp?|págs?|páginas?|t|tomo',
  citing: 'en|lee|lea|leer|relee|ver|véase|también|cf|compara|estudia|según',
  aside: 'ver|véase|cf|compara|comparar|también',
  quoting: 'cit(?:a|ó|ar|ando)|alud(?:e|iendo)|eco',
  connecting: 'ver|véase|también|además|cf|comparar?|con|y|luego|especialmente',
  beforeTime: 'las?',
  afterTime:
    '[ap][.] ?m|[ap]m|hs?|hrs?|horas?|en punto|de la (?:mañana|tarde|noche)',
  people: `
    Josué|Rut|Esdras|Nehemías|Ester|Job|Isaías|Isa|Jeremías|Ezequiel|Daniel
    Dan|Oseas|Joel|Amós|Jonás|Zacarías|Mateo|Marcos|Lucas|Juan|Tito|Filemón
    Santiago|Judas`,
  ordinaryWords: 'Números|Jueces|Hechos|Marcos|Mar|Sal|Mal|Col|Dan|Cantar',
  onlyInCitations: 'Os|Ex',
  otherTitles: 'Hechos de los Apóstoles',
  beforePerson: `
    (?:di|dio|dieron|dimos|debo|debe|(?:pag|entreg)(?:ué|ó)|(?:prest|regal)[éó]) a
    (?:calle|avenida|papa)(?: san)?`,
  notSurname: 'Jesús|Cristo|Dios',
  measures: `
    veces|vez|años?|mes|meses|semanas?|días?|horas?|minutos?|kilómetros?|km
    pesos|mil|millones|por ciento|de (?:nosotros|ellos|ustedes|cada)
    de (?:enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre)
    de (?:octubre|noviembre|diciembre)`,
  otherPlurals: 'ramos|primos|gramos',
  notPlural: `
    \\p{L}+mos|es|nos|los|las|les|sus|tus|mis|pues|más|menos|tras|antes
    después|además|entonces|mientras|quizás|apenas|jamás|estos|estas|esos|esas
    unos|unas|algunos|algunas|varios|varias|muchos|muchas|todos|todas|cuáles
    quiénes|quienes|ellos|nosotros|dos|tres|seis|\\p{L}+rás|lees|encuentras
    ves|puedes|juntos|juntas`,
};
