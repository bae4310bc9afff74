import * as z from 'zod';

import { LANGUAGES, type Language } from '@/data/languages';
import type { Dependencies } from '@/lib/dependencies';
import type { StaffSession } from '@/lib/domain/accounts/session';
import { tidyEmail } from '@/lib/domain/wire/accounts';
import { createSignal, type Source } from '@/utils/signal';

type SignIn = Pick<StaffSession, 'email' | 'signInId'>;

/** Who chose which language. It is kept outside the database, for the screens that say why that won't open. */
export interface LanguageChoices {
  /** Comes before the rest. */
  load(): Promise<void>;
  /** Null if the device's own language applies. */
  current(): Language | null;
  /** For the user who is signed in. */
  choose(language: Language): Promise<void>;
  /** For whoever signs in next. Null takes it back. */
  chooseAtSignIn(language: Language | null): Promise<void>;
  /** A new sign-in takes what was chosen for it. One that was already known, as after a restart, drops that. */
  noteSignIn(signIn: SignIn): Promise<void>;
  changed: Source;
}

const KEY = 'languages';

// A later release may have stored a language that this one lacks.
const choiceSchema = z.enum(LANGUAGES).nullable().catch(null);
const choicesSchema = z.object({
  // By e-mail, since an account gets a new ID if the office has to make it again.
  users: z.record(z.string(), choiceSchema),
  latest: z.object({ email: z.string(), signInId: z.string() }).nullable(),
  atSignIn: choiceSchema,
});
type Choices = z.infer<typeof choicesSchema>;

/** The first of the device's languages that the app has. */
export function firstKnownLanguage(codes: (string | null)[]): Language {
  return codes.map((code) => choiceSchema.parse(code)).find(Boolean) ?? 'en';
}

export function createLanguageChoices({
  preferences,
  report,
}: Pick<Dependencies, 'preferences' | 'report'>): LanguageChoices {
  const changed = createSignal();
  let choices: Choices = { users: {}, latest: null, atSignIn: null };
  let loaded: Promise<void> | undefined;

  async function load(): Promise<void> {
    const stored = await preferences.getItem(KEY);
    if (stored === null) return;
    choices = choicesSchema.parse(JSON.parse(stored));
    changed.emit();
  }

  // The screens change first, so that even a full phone says so in the language that was asked for.
  function change(changes: Partial<Choices>): Promise<void> {
    choices = { ...choices, ...changes };
    changed.emit();
    return preferences.setItem(KEY, JSON.stringify(choices));
  }

  function usersWith(user: SignIn | null, language: Language | null): Choices['users'] {
    return user && language ? { ...choices.users, [user.email]: language } : choices.users;
  }

  return {
    changed,
    load: () => (loaded ??= load().catch(report)),
    current: () => choices.atSignIn ?? (choices.latest && choices.users[choices.latest.email]) ?? null,
    choose: (language) => change({ users: usersWith(choices.latest, language), atSignIn: null }),
    chooseAtSignIn: (atSignIn) => change({ atSignIn }),
    async noteSignIn({ email, signInId }) {
      const latest = { email: tidyEmail(email), signInId };
      const isNew = signInId !== choices.latest?.signInId;
      if (!isNew && !choices.atSignIn) return;
      await change({ users: usersWith(latest, isNew ? choices.atSignIn : null), latest, atSignIn: null });
    },
  };
}
