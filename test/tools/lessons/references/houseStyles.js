const names = list => list.trim().split(/,\s+/);

/** How each language's lessons write references, with the 66 abbreviations in order. */
export const HOUSE_STYLES = {
  en: {
    colons: [':'],
    ranges: ['–', '-', ' to ', ' through '],
    commas: [', ', ' and '],
    sentences: ['Read % today.', 'It is written (%).', '%'],
    abbreviations: names(`
      Gen., Exod., Lev., Num., Deut., Josh., Judg., Ruth, 1 Sam., 2 Sam.,
      1 Kings, 2 Kings, 1 Chron., 2 Chron., Ezra, Neh., Esther, Job, Ps., Prov.,
      Eccles., Song of Sol., Isa., Jer., Lam., Ezek., Dan., Hos., Joel, Amos,
      Obad., Jon., Mic., Nah., Hab., Zeph., Hag., Zech., Mal., Matt., Mark, Luke,
      John, Acts, Rom., 1 Cor., 2 Cor., Gal., Eph., Phil., Col., 1 Thess.,
      2 Thess., 1 Tim., 2 Tim., Titus, Philem., Heb., James, 1 Pet., 2 Pet.,
      1 John, 2 John, 3 John, Jude, Rev.`),
  },
  es: {
    colons: [':', ': ', ':\u00a0'],
    ranges: ['-', '–', ' al ', ' a '],
    commas: [', ', ' y '],
    sentences: ['Lee % hoy.', 'Está escrito (%).', '%'],
    abbreviations: names(`
      Gén., Éxo., Lev., Núm., Deut., Jos., Juec., Rut, 1 Sam., 2 Sam., 1 Rey.,
      2 Rey., 1 Crón., 2 Crón., Esd., Neh., Est., Job, Sal., Prov., Ecl., Cant.,
      Isa., Jer., Lam., Eze., Dan., Ose., Joel, Amós, Abd., Jon., Miq., Nah.,
      Hab., Sof., Hag., Zac., Mal., Mat., Mar., Luc., Juan, Hech., Rom., 1 Cor.,
      2 Cor., Gál., Efe., Fil., Col., 1 Tes., 2 Tes., 1 Tim., 2 Tim., Tito,
      File., Heb., Sant., 1 Ped., 2 Ped., 1 Juan, 2 Juan, 3 Juan, Jud., Apoc.`),
  },
  pt: {
    colons: [':'],
    ranges: ['-', '–', ' a '],
    commas: [', ', ' e '],
    sentences: ['Leia % hoje.', 'Está escrito (%).', 'Segundo %, sim.'],
    abbreviations: names(`
      Gn, Êx, Lv, Nm, Dt, Js, Jz, Rt, 1Sm, 2Sm, 1Rs, 2Rs, 1Cr, 2Cr, Ed, Ne, Et,
      Jó, Sl, Pv, Ec, Ct, Is, Jr, Lm, Ez, Dn, Os, Jl, Am, Ob, Jn, Mq, Na, Hc, Sf,
      Ag, Zc, Ml, Mt, Mc, Lc, Jo, At, Rm, 1Co, 2Co, Gl, Ef, Fp, Cl, 1Ts, 2Ts,
      1Tm, 2Tm, Tt, Fm, Hb, Tg, 1Pe, 2Pe, 1Jo, 2Jo, 3Jo, Jd, Ap`),
  },
};
