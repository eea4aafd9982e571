import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

/** Asks on mount, and checks again on return from system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , getPermission] = useCameraPermissions({ get: false, request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return;
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void getPermission();
    });
  }, [getPermission, isDenied]);

  if (permission === null) return 'pending';
  return isDenied ? 'denied' : 'granted';
}
