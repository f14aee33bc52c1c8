/** The built-in lists of the content filter. */

function splitTerms(text: string): string[] {
  return text.split(',').map((term) => term.trim());
}

/** Insults and spam. 幹 and 靠北 are absent because 幹道 and 靠北側 describe roads. */
export const OFFENSIVE_TERMS = splitTerms(`
  幹你, 幹妳, 幹恁, 幹拎, 幹林娘, 干你娘, 操你, 操妳, 肏, 他媽的, 他妈的, 你媽的, 機掰, 雞掰, 雞巴,
  白痴, 白癡, 智障, 腦殘, 王八蛋, 婊子, 賤人, 賤貨, 死全家, 娛樂城, 百家樂, 援交, 約炮, 約砲, 外送茶,
  fuck, fucks, fucked, fucker, fucking, motherfucker, shit, bullshit, asshole, bitch, cunt, whore,
  slut, nigger, faggot, retard, porn`);

/** App stores forbid community reports of drink-driving checkpoints. */
export const CHECKPOINT_TERMS = splitTerms(`
  酒測, 酒测, 酒臨, 酒檢, 酒精測試, 酒精檢測, 酒駕臨檢, 酒駕攔檢, 酒駕路檢, 酒駕攔查, 酒駕取締, 酒駕稽查,
  臨檢酒駕, 攔檢酒駕, 取締酒駕, 抓酒駕, 查酒駕, 測酒駕, 查酒驾, dui check, dui checkpoint,
  dui checkpoints, sobriety, breathalyzer, breathalyser, breath test, breath tests, alcohol test,
  alcohol check, alcohol checkpoint, drink driving checkpoint, drunk driving checkpoint`);

/** Road words whose characters can complete a term by accident, as in 菸酒測速 or 支援交通. */
export const ALLOWED_WORDS = splitTerms('測速, 障礙, 支援, 救援');
