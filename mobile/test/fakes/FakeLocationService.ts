import type { Coordinate } from '@/core/geo';
import type { LocationService, PermissionState } from '@/services/location';

export class FakeLocationService implements LocationService {
  /** What the rider answers when `permission` is undetermined. */
  permissionAnswer: PermissionState = 'granted';
  private readonly listeners = new Set<(position: Coordinate) => void>();

  /** A null `position` means that location services are off. */
  constructor(
    public position: Coordinate | null,
    public permission: PermissionState,
  ) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.permissionAnswer;
    }
    return this.permission;
  }

  watchPosition(onPosition: (position: Coordinate) => void, onError: () => void) {
    this.listeners.add(onPosition);
    if (this.position) {
      onPosition(this.position);
    } else {
      onError();
    }
    return () => void this.listeners.delete(onPosition);
  }

  moveTo(position: Coordinate): void {
    this.position = position;
    this.listeners.forEach((listener) => listener(position));
  }
}
