import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { hasPermission, type Permission } from '../../domain/permissions';
import { useActor } from '../../store/session/hooks';

export interface MenuLink {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** Omitted when every role may open it. */
  permission?: Permission;
  onPress(): void;
}

/** The links that the member's role may open. Renders nothing when there are none. */
export function MenuSection({
  title,
  links,
}: {
  title: string;
  links: MenuLink[];
}): ReactElement | null {
  const { role } = useActor();
  const allowedLinks = links.filter(
    ({ permission }) => !permission || hasPermission(role, permission),
  );
  if (allowedLinks.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {allowedLinks.map(link => (
          <ListRow
            key={link.title}
            title={link.title}
            subtitle={link.subtitle}
            leading={<IconTile icon={link.icon} />}
            onPress={link.onPress}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
