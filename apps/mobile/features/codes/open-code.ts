import { create } from 'zustand';

/** The code whose sheet the booking shows. The editor sets it, so a saved code is ready to share. */
export const useOpenCode = create<{ id: string | null }>(() => ({ id: null }));
