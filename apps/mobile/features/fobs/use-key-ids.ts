import { useLocalSearchParams } from 'expo-router';

/** The keys that a route names: one as `id`, or several as `keyIds` joined by commas. */
export function useKeyIds(): string[] {
  const { id, keyIds } = useLocalSearchParams<{ id?: string; keyIds?: string }>();
  return (id ?? keyIds ?? '').split(',').filter(Boolean);
}
