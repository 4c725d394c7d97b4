import { use, type Context } from 'react';

export function useProvided<T>(context: Context<T | null>, name: string): T {
  const value = use(context);
  if (value === null) throw new Error(`Nothing provides the ${name} here`);
  return value;
}
