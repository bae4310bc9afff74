import type { MatchReason } from '@/lib/domain/matching/duplicates';

const WORDS: Record<MatchReason, [degree: string, what: string]> = {
  same_name: ['same', 'name'],
  like_name: ['like', 'name'],
  same_given_name: ['same', 'given name'],
  like_given_name: ['like', 'given name'],
  same_family_name: ['same', 'family name'],
  like_family_name: ['like', 'family name'],
  same_birth_date: ['same', 'date of birth'],
  near_birth_date: ['close', 'date of birth'],
  like_birth_date: ['like', 'date of birth'],
  same_age: ['same', 'age'],
  near_age: ['close', 'age'],
  same_village: ['same', 'village'],
  same_phone: ['same', 'phone'],
  same_id: ['same', 'ID number'],
};

function listed(items: string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** "Like name, same age and village" */
export function describeMatch(reasons: MatchReason[]): string {
  const byDegree = new Map<string, string[]>();
  for (const [degree, what] of reasons.map((reason) => WORDS[reason])) {
    byDegree.set(degree, [...(byDegree.get(degree) ?? []), what]);
  }
  const text = [...byDegree].map(([degree, items]) => `${degree} ${listed(items)}`).join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
