export type Rule =
  | 'format'
  | 'story_length'
  | 'story_unfinished'
  | 'question_in_story'
  | 'question_count'
  | 'question_length'
  | 'compound_question'
  | 'closed_question'
  | 'fact_question'
  | 'recall'
  | 'language'
  | 'markup'
  | 'impolite'
  | 'baby_talk'
  | 'medical'
  | 'war'
  | 'disaster'
  | 'bereavement'
  | 'assumed_family'
  | 'invented_life'
  | 'unknown_year'
  | 'wrong_age'
  | 'year_fact_unused'
  | 'place_fact_unused';

export interface Violation {
  rule: Rule;
  /** The words that broke the rule, where a pattern found them. */
  excerpt?: string;
}

/** Text that matches any pattern of a rule breaks that rule. Patterns see NFKC-normalised text. */
export type RulePatterns = Partial<Record<Rule, RegExp[]>>;

export interface LanguageRules {
  anywhere: RulePatterns;
  story: RulePatterns;
  question: RulePatterns;
  maxQuestionLength: number;
  isOpenQuestion(question: string): boolean;
}
