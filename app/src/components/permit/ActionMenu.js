import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';

/** The actions that the footer has no room for. One that is held up gives its reason instead. */
export default function ActionMenu({ visible, actions, onClose }) {
  const choose = (offer) => {
    onClose();
    actions.perform(offer);
  };
  return (
    <Sheet visible={visible} title="More actions" onClose={onClose}>
      <MenuGroup>
        {actions.rest.map((offer) =>
          offer.heldUp ? (
            <MenuRow
              key={offer.action}
              icon="lock-closed"
              tone="neutral"
              label={offer.label}
              description={offer.heldUp.message}
            />
          ) : (
            <MenuRow
              key={offer.action}
              icon={offer.icon}
              tone={offer.danger ? 'danger' : 'brand'}
              label={offer.label}
              description={offer.description}
              onPress={() => choose(offer)}
            />
          ),
        )}
      </MenuGroup>
    </Sheet>
  );
}
