export const pt = {
  // Accents tell books apart: Jo is John and Jó is Job.
  spellings: {
    Gen: 'Gn|Gên|Gen|Genesis|Génesis',
    Exod: 'Êx|Ex|Êxo|Exodo',
    Lev: 'Lv|Lev|Levitico',
    Num: 'Nm|Núm|Num',
    Deut: 'Dt|Deut|Deuteronómio',
    Josh: 'Js|Jos',
    Judg: 'Jz|Juí',
    Ruth: 'Rt',
    Sam: 'Sm|Sam',
    Kgs: 'Rs|Re',
    Chr: 'Cr|Crôn|Crón|Crónicas',
    Ezra: 'Ed|Esd',
    Neh: 'Ne|Nee',
    Esth: 'Et|Est',
    Ps: 'Salmo|Sl|Sal',
    Prov: 'Pv|Prov',
    Eccl: 'Ec|Ecl',
    Song: 'Cântico dos Cânticos|Cantares de Salomão|Cânticos|Ct|Cant',
    Isa: 'Is|Isa|Isaias',
    Jer: 'Jr|Jer',
    Lam: 'Lm|Lam',
    Ezek: 'Ez|Eze',
    Dan: 'Dn|Dan',
    Hos: 'Os|Oséias',
    Joel: 'Jl',
    Amos: 'Am|Amos',
    Obad: 'Ob|Obd',
    Jonah: 'Jn|Jon',
    Mic: 'Mq|Miq|Miquéias',
    Nah: 'Na',
    Hab: 'Hc|Hab',
    Zeph: 'Sf|Sof',
    Hag: 'Ag',
    Zech: 'Zc|Zac',
    Mal: 'Ml|Mal',
    Matt: 'Mt|Mat',
    Mark: 'Mc|Mar',
    Luke: 'Lc|Luc',
    John: 'Jo|Joao',
    Acts: 'Atos dos Apóstolos|At',
    Rom: 'Rm|Rom',
    Cor: 'Co|Cor|Corintios',
    Gal: 'Gl|Gál|Gal|Galatas',
    Eph: 'Ef|Efé|Efés|Efesios',
    Phil: 'Fp|Fl|Fil|Filip',
    Col: 'Cl|Col',
    Thess: 'Ts|Tes|Tess',
    Tim: 'Tm|Tim',
    Titus: 'Tt',
    Phlm: 'Fm|Flm|Filemon|Filémon',
    Heb: 'Hb|Heb',
    Jas: 'Tg',
    Pet: 'Pe|Pd|Ped',
    Jude: 'Jd',
    Rev: 'Ap|Apoc',
  },
  // "Segundo João" and "segundo Pedro" mean "according to": a letter is "segunda".
  ordinals: [
    '[Pp]rimeir[ao]',
    '[Ss]egunda|[Ss]egundo(?= (?:[Ll]ivro|de|Samuel|Reis|Crônicas))',
    '[Tt]erceira',
  ],
  afterOrdinal: '(?:(?:[Ll]ivro|[Cc]arta|[Ee]pístola) )?(?:de|dos|das|aos|a)',
  firstly: 'primeiro',
  ordinalEnding: '[.]?[º°]|o',
  chapter: 'cap[ií]tulos de|cap[ií]tulos?|caps?',
  verse: 'vers(?:[ií]culos|os) de|vers[ií]culos?|versos?|vers|vv|vs|v',
  alsoOtherThanVerse: 'vs?',
  range: '(?:até o|ao)(?: versículo| verso)?|até|a|à',
  and: 'e',
  or: 'ou',
  following: 'e seguintes|e ss|ss',
  of: 'de|dos?|da',
  within: 'em|no|na',
  preposition: 'de|do|da|em|no|na',
  article: 'os|aos|dos',
  bookOf:
    '(?:livro|evangelho|carta|epístola) (?:de|dos?|aos|a|segundo)(?: são)?|são',
  thisChapter: '(?:mesm[oa] )?(?:capítulo|salmo|passagem|trecho)',
  sameChapter: 'mesmo (?:capítulo|salmo)',
  otherText: `
    (?:próximo|outro|último) (?:capítulo|salmo)
    (?:capítulo|salmo) (?:seguinte|anterior)|hinos?|canção|poemas?|estrofes?
    coro|cantamos
    comentário|enciclopédia|dicionário`,
  page: 'pp?|págs?|páginas?|t|tomo|n|nº|cap',
  citing:
    'em|leia|ler|releia|ver|veja|também|cf|compare|estude|segundo|conforme',
  aside: 'ver|veja|cf|compare|comparar|também',
  quoting: 'cit(?:a|ou|ar|ando|ação)|alud(?:e|indo)|ecoa',
  connecting: 'ver|veja|também|cf|compar(?:e|ar)|com|e|depois|especialmente',
  beforeTime: 'às?|as|das|pelas|são',
  afterTime: 'hs?|hrs?|horas?|em ponto|da (?:manhã|tarde|noite)',
  people: `
    Josué|Rute|Esdras|Ed|Neemias|Ester|Jó|Isaías|Jeremias|Ezequiel|Daniel
    Oseias|Joel|Amós|Jonas|Zacarias|Mateus|Marcos|Lucas|João|Tito|Filemom
    Tiago|Judas|Jr`,
  ordinaryWords: 'Números|Juízes|Atos|Marcos|Mar|Sal|Mal|Cânticos',
  onlyInCitations: 'Os|Na|Ex|Num|Ed|Fl',
  otherTitles: 'Atos dos Apóstolos',
  beforePerson: `
    (?:dei|deu|deram|demos|devo|deve) (?:a|ao|para|para o)
    (?:(?:pag|entreg)(?:uei|ou)|emprest(?:ei|ou)) (?:a|ao|para|para o)
    (?:rua|avenida|papa|dom)(?: são)?`,
  notSurname: 'Jesus|Cristo|Deus',
  measures: `
    vezes|vez|anos?|mês|meses|semanas?|dias?|horas?|minutos?|quilômetros?|km
    reais|mil|milhões|por cento|de (?:nós|vocês|cada)|deles
    de (?:janeiro|fevereiro|março|abril|maio|junho|julho|agosto|setembro)
    de (?:outubro|novembro|dezembro)`,
  otherPlurals: 'ramos|primos',
  notPlural: `
    \\p{L}+mos|os|as|nos|nas|dos|das|aos|às|lhes|seus|suas|pois|mas|mais|menos
    após|antes|depois|através|apenas|jamais|estes|estas|esses|essas|uns|umas
    alguns|algumas|vários|várias|muitos|muitas|todos|todas|quais|eles|nós|dois
    duas|três|seis|pelos|pelas|aliás|juntos|juntas`,
};
