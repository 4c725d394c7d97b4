id: ankommen
title: Ankommen und Beschwerden
situation: admission
order: 1
picture: clipboard
summary: Sie beginnen ein Aufnahmegespräch, erfragen Beschwerden und geben sie in Fachsprache weiter.
