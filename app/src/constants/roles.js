export const ROLE_LOOK = {
  issuer: { label: 'Issuer', icon: 'document-text', tone: 'brand' },
  area_authority: { label: 'Area authority', icon: 'key', tone: 'info' },
  safety_officer: { label: 'Safety officer', icon: 'shield-checkmark', tone: 'success' },
  performer: { label: 'Performer', icon: 'hammer', tone: 'warning' },
  administrator: { label: 'Administrator', icon: 'settings', tone: 'neutral' },
  contractor_supervisor: { label: 'Contractor supervisor', icon: 'briefcase', tone: 'info' },
};

export const roleNames = (roles) => roles.map((role) => ROLE_LOOK[role].label).join(', ');
