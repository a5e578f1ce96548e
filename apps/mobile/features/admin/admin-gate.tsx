import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';
import { useHasRole } from '@/lib/session';

/** The server refuses everyone else anyway; this spares them a screen of errors. */
export const adminOnly = (Content: ComponentType) =>
  function AdminGate() {
    return useHasRole('admin') ? <Content /> : <Redirect href="/" />;
  };
