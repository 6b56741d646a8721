export interface Project {
  readonly id: string;
  readonly name: string;
  readonly clientName?: string;
  /** The name of a PNG in `Files`, `logo-<id>.png`. It is never a path or a URL. */
  readonly clientLogoUri?: string;
  readonly createdAt: string;
}

/** A palette or a room. */
export interface ProjectMember {
  readonly id: string;
  readonly name: string;
  readonly projectId?: string;
  readonly createdAt: string;
}
