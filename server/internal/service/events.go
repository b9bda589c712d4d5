package service

import (
	"tramo/server/internal/events"
	"tramo/server/internal/model"
)

// SubscribeToEvents reports the changes to the projects of which the actor is a member at the time.
func (s *Service) SubscribeToEvents(actor model.Actor) events.Subscription {
	return s.events.Subscribe(actor.UserID)
}
