import type { LanguageRules } from './violation';

const INTERROGATIVE = /\b(what|how|where|which|who|whose|why|when (do|does|did|is|was|would))\b/i;
const CLAUSE_OPENING_AUXILIARY =
  /(^|[,.;:—] ?)(do|does|did|is|are|was|were|have|has|had|can|could|would|will|shall|should|may)(n't)?\b/i;

export const ENGLISH_RULES: LanguageRules = {
  anywhere: {
    language: [
      /[^\P{L}\p{sc=Latin}]/u,
      /^(?!.*\b(the|and|of|to|in|on|at|for|with|from|is|was|were|it|you|your|this|that|what|how|people)\b).{60}/is,
    ],
    recall: [
      /\b(remember\w*|recall\w*|recollect\w*|forg[eo]t(ten|ting|ful)?)\b/i,
      /\b(do you (still )?know|can you name|try to think|your memory|quiz you|rings? a bell|can you still)\b/i,
    ],
    medical: [
      /\b(dementia|alzheimer\w*|senil\w+|cogniti\w+|brain|memory (loss|care|training|test))\b/i,
      /\b(therap\w+|diagnos\w+|symptoms?|treatments?|prevent\w*|cures?|rehab\w*|medic\w+)\b/i,
      /\b(diseases?|illness\w*|sick\w*|hospitals?|doctors?|nurs(es?|ing)|patients|surgery|pills?|health\w*|pandemic|blood|immune|good for your?|mind (sharp|active|young))\b/i,
    ],
    war: [
      /\b((post|pre)?(?<!star |tug.of.)wars?|wartime|wwii|battle\w*|air.raids?|bomb\w*|atomic|evacu\w+|ration(s|ed|ing)?)\b/i,
      /\b(soldiers?|army|navy(?!.blue)|military|troops|enem(y|ies)|surrender\w*|the occupation|invasion|guns?|blackouts?|the front line)\b/i,
    ],
    disaster: [
      /\b(\w*quakes?|tsunamis?|typhoons?|hurricanes?|floods?(?! (of|back))|eruptions?|great fire|famine)\b/i,
      /\b(disasters?|traged\w+|tragic|accidents?|victims?|destr(oyed|uction)|devastat\w+|rubble|landslides?|storms?|volcano\w* (buried|erupted)|avalanches?|\w*wreck\w*|burn(ed|t) down|in ruins)\b/i,
    ],
    bereavement: [
      /\b(die[ds]?(?! away| down)|dying|dead|deaths?|kill\w*|funerals?|graves?|grie[fv]\w*|mourn\w*|widow\w*|bereave\w+)\b/i,
      /\b(passed away|passed on(?! from| to)|buried|in heaven|laid to rest|departed (friends|loved)|(is|are) gone|no longer with|(you|we)('ve| have)? lost|loss|you miss|your late (?!teens|twenties|thirties))/i,
      /\b(sad(ness|ly|dest)?|sorrow\w*|lonel\w+|hardships?|poverty|suffer\w*|regret\w*|painful)\b/i,
    ],
    baby_talk: [
      /\b(sweetie|dearie|granny|grandma|grandpa|(good|clever) (girl|boy)|well done|good job)\b/i,
      /\b(tummy|yummy|doggy|choo.choo|night.night|itsy|teeny)\b|, (my )?(dear|honey|sweetheart|darling|love)[.,!?]/i,
    ],
    assumed_family: [
      /\b(husband|wife|spouse|married|marriage|wedding|honeymoon|grand(child|kid|son|daughter)\w*)\b/i,
      /\byour (own |little |young )?(sons?|daughters?|child(ren)?|kids|bab(y|ies)|partner|parents?|mother|father|m[ou]m|dad)\b/i,
    ],
  },
  story: {
    story_unfinished: [/[^.!?"']$/],
    question_in_story: [/\?/],
    invented_life: [
      /\byou ((often|always|probably|surely|once) )?(?!lived|turned|need)(\w+ed|went|sang|ate|wore|rode|took|met|saw|sat|ran|spent|bought|had|would (?!have|hear|see|smell|find))\b/i,
      /\byou were (?!living|growing|turning)\w+ing\b|\byou and your\b|\byour (first|friends|school|job|house)\b/i,
    ],
  },
  question: {
    fact_question: [
      // A question that is not about the listener or a preference has a right answer.
      /^(?!.*\b(your?|mind|feel\w*|fun|best|favou?rite|lovel\w+|nice\w*|happ(y|iest)|special|like|(kind|sort)s? of)\b)/i,
      /\b(what|which) (year|date|month|decade|age)\b/i,
      /\b(what|which) (singer|band|artist|city|prefecture)\b(?!.*\b(enjoy|like|love))/i,
      /\bhow (old|many|long ago|much (did|was|were))\b|\bwhen (did|was|were)\b/i,
      /\bwho (sang|sings|wrote|composed|recorded|performed|won|starred|(is|was) the)\b/i,
      /\b((sur)?names?|title|called|(next|first) (line|verse))\b|\bwhat (are|were) the (words|lyrics)\b|\bwhere (is|was|were) .*\b(held|located|built)\b/i,
    ],
    compound_question: [/\?.*\?/, /\b(and|or) (what|how|where|who|why)\b/i],
  },
  maxQuestionLength: 140,
  isOpenQuestion(question) {
    const interrogativeIndex = question.search(INTERROGATIVE);
    // "Did you like what they played?" has an interrogative, but only after its auxiliary.
    return (
      /\?["']?$/.test(question) &&
      interrogativeIndex >= 0 &&
      !CLAUSE_OPENING_AUXILIARY.test(question.slice(0, interrogativeIndex))
    );
  },
};
