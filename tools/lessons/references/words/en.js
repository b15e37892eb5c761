export const en = {
  spellings: {
    Gen: 'Gen|Gn',
    Exod: 'Exod|Exo|Ex',
    Lev: 'Lev|Lv',
    Num: 'Num|Nm',
    Deut: 'Deut|Deu|Dt',
    Josh: 'Josh',
    Judg: 'Judg|Jdg',
    Sam: 'Sam|Sm|Sa',
    Kgs: 'Kgs|Ki|Kin',
    Chr: 'Chron|Chr|Ch',
    Ezra: 'Ezr',
    Neh: 'Neh',
    Esth: 'Esth|Est',
    Ps: 'Psalm|Ps|Pss|Psa',
    Prov: 'Prov|Pro',
    Eccl: 'Eccles|Eccl|Ecc',
    Song: 'Song of Songs|Song of Sol|Song|Canticles|Cant',
    Isa: 'Isa',
    Jer: 'Jer',
    Lam: 'Lam',
    Ezek: 'Ezek|Eze',
    Dan: 'Dan|Dn',
    Hos: 'Hos',
    Obad: 'Obad',
    Jonah: 'Jon',
    Mic: 'Mic',
    Nah: 'Nah',
    Hab: 'Hab',
    Zeph: 'Zeph|Zep',
    Hag: 'Hag',
    Zech: 'Zech|Zec',
    Mal: 'Mal',
    Matt: 'Matt|Mat|Mt',
    Mark: 'Mk|Mrk',
    Luke: 'Lk',
    John: 'Jn',
    Acts: 'Acts of the Apostles',
    Rom: 'Rom|Rm',
    Cor: 'Cor|Co',
    Gal: 'Gal',
    Eph: 'Eph|Ephes',
    Phil: 'Phil|Php',
    Col: 'Col',
    Thess: 'Thess|Thes|Th',
    Tim: 'Tim|Tm|Ti',
    Titus: 'Tit',
    Phlm: 'Philem|Phlm|Phm',
    Heb: 'Heb',
    Jas: 'Jas',
    Pet: 'Pet|Pe|Pt',
    Rev: 'Rev|Revelations',
  },
  ordinals: [
    '1st|[Ff]irst|FIRST',
    '2nd|[Ss]econd|SECOND',
    '3rd|[Tt]hird|THIRD',
  ],
  afterOrdinal: '(?:[Bb]ook|[Ll]etter|[Ee]pistle) (?:of|to the|to)',
  firstly: 'first',
  ordinalEnding: 'st|nd|rd|th',
  chapter: 'chapters?|chaps?|chs?',
  verse: 'verses?|vers?|vv|vss?|v',
  alsoOtherThanVerse: 'vs?',
  range: '(?:through to|through|thru|to)(?: verse)?',
  and: 'and|&',
  or: 'or',
  following: 'ff',
  of: 'of',
  within: 'in|from',
  preposition: 'of|in|on|from',
  article: 'the|three',
  bookOf: `
    the (?:book|gospel|letter|epistle|prophecy) (?:of|to the|to|according to)
    the(?= (?:first|second|third))`,
  thisChapter: '(?:th(?:e|is|at) same|this|that|the) (?:chapter|psalm|passage)',
  sameChapter: 'same (?:chapter|psalm)',
  otherText: `
    
    (?:next|previous|following|preceding|another|other|last) (?:chapter|psalm)
    hymns?|songs?|poems?|carols?|stanzas?|chorus|sing|sings|sang|sung|commentary`,
  page: 'pp?|pages?|vols?|no',
  citing: 'in|read|reread|reading|see|see also|cf|compare|study|according to',
  aside: 'see|cf|compare|also',
  quoting:
    'quot(?:es?|ed|ing|ation)|cit(?:es?|ed|ing)|allud(?:es|ing)|echo(?:es|ing)',
  connecting: 'see|also|cf|compare|with|and|then|especially|margin',
  beforeTime: 'at|by|until|till|around|about|before|after|is|was',
  afterTime: "[ap][.]m|[ap]m|o['’]clock|sharp",
  people: `
    Joshua|Josh|Ruth|Ezra|Nehemiah|Esther|Job|Isaiah|Jeremiah|Ezekiel|Daniel
    Dan|Hosea|Joel|Amos|Jonah|Jon|Micah|Zechariah|Malachi|Matthew|Matt|Mark
    Luke|John|Phil|Titus|James|Jude`,
  ordinaryWords: 'Mark|Job|Acts|Numbers|Judges|Revelations',
  onlyInCitations: 'Song|Ex|Pro|Est|Mat',
  otherTitles: 'Acts of the Apostles',
  beforePerson: `
    give|gives|gave|given|giving|hand|hands|handed|pay|pays|paid|owe|owes|owed
    lend|lent|send|sends|sent|buy|bought|offer|offered|sold|pope`,
  notSurname: '\\p{L}+day|Sabbath|Jesus|Christ|God',
  measures: `
    times|years|months|weeks|days|hours|minutes|seconds|miles|feet|percent
    dollars|hundred|thousand|million|year-old|of (?:us|them|you)
    (?:year|month|week|day|hour|minute) (?:ago|later|earlier)
    January|February|March|April|June|July|August|September|October
    November|December`,
  otherPlurals: 'people|men|women|children|sheep|fish|other|more(?! \\p{L}+ly)',
  notPlural: `
    is|\\p{L}+ (?:the|an?|several|us|how|why|what|out|up|\\p{Lu}\\p{Ll}+)
    \\p{L}+(?:ss|us|is|izes|ises|ifies|ates)|as|has|was|does|its|his|always
    perhaps|sometimes|towards|besides|afterwards|says|tells|shows|reads|speaks
    describes|records|reveals|teaches|gives|presents|contains|offers|provides
    explains|reminds|opens|begins|starts|ends|closes|concludes|continues
    follows|makes|takes|uses|puts|sets|gets|goes|comes|calls|asks|adds|lists
    points|refers|declares|warns|promises|portrays|depicts|pictures|paints
    recounts|reports|mentions|introduces|includes|highlights|underscores
    underlines|affirms|confirms|assures|suggests|implies|urges|invites
    encourages|exhorts|commands|instructs|defines|deals|covers|outlines|traces
    links|connects|compares|contrasts|echoes|repeats|quotes|cites|predicts
    foretells|announces|proclaims|brings|leads|moves|turns|shifts|returns
    stands|sits|lies|seems|appears|remains|becomes|serves|helps|holds|keeps
    leaves|lets|looks|places|marks|names|notes|forms|frames|draws|carries
    belongs|alludes|applies|argues|asserts|insists|claims|challenges|conveys
    captures|details|develops|displays|explores|exposes|expands|extends
    informs|lays|parallels|mirrors|recalls|reflects|represents|shares|sums
    supports|treats|unfolds|unpacks|works|builds|centers|finds|fits|means
    sounds|flows|picks|joins|pairs|talks|prepares|proves|requires|condemns
    forbids|counsels|admonishes|reinforces|sheds|chronicles|features|examines`,
};
