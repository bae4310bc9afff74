import type { Page } from '@playwright/test';

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  flags: number;
  memoizedProps: { name?: unknown } | null;
}

type Watched = typeof globalThis & { rendered: Set<string> };

/** Runs in the page before the app. React tells this hook of every commit, in production builds too. */
function installHook() {
  const rendered = new Set<string>();
  const PERFORMED_WORK = 1;
  const onCommitFiberRoot = (_renderer: number, root: { current: Fiber }) => {
    const stack = [{ fiber: root.current, field: 'outside any field' }];
    for (let next = stack.pop(); next; next = stack.pop()) {
      const { fiber } = next;
      const name = fiber.memoizedProps?.name;
      const field =
        next.field === 'outside any field' && typeof name === 'string' && /^[a-z]/.test(name) ? name : next.field;
      if (fiber.flags & PERFORMED_WORK) rendered.add(field);
      // A subtree that React skipped keeps its old flags.
      if (fiber.child === fiber.alternate?.child) continue;
      for (let child = fiber.child; child; child = child.sibling) stack.push({ fiber: child, field });
    }
  };
  Object.assign(globalThis, {
    rendered,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: { supportsFiber: true, inject: () => 1, onCommitFiberRoot },
  });
}

export function watchRenders(page: Page) {
  return page.addInitScript(installHook);
}

/** The form fields in which anything rendered during `job`. */
export async function fieldsRenderedBy(page: Page, job: () => Promise<unknown>) {
  await page.evaluate(() => (globalThis as Watched).rendered.clear());
  await job();
  return page.evaluate(() => [...(globalThis as Watched).rendered].sort());
}
