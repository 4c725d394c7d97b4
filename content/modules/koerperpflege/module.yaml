id: koerperpflege
title: Körperpflege und Mobilisation
situation: orientation
order: 3
picture: shower
summary: Sie leiten beim Waschen und Aufstehen an und sprechen im Team Prophylaxen ab.
