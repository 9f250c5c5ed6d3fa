//! Routes events to the sockets of this process. Routing never waits for a socket: each has a
//! set of pending resources, which cannot outgrow the number of resources.

use std::collections::{HashMap, HashSet};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::{Notify, watch};
use uuid::Uuid;

use super::protocol::CloseCause;
use crate::auth::CurrentUser;
use crate::changes::{Audience, ChangeEvent, Resource};

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Topic {
    Process,
    Session(Uuid),
    User(Uuid),
    Administrators(Uuid),
    Program(Uuid),
    Institution(Uuid),
}

#[derive(Default)]
struct SubscriberState {
    user_id: Option<Uuid>,
    changed_resources: HashSet<Resource>,
    close_cause: Option<CloseCause>,
}

#[derive(Default)]
struct Subscriber {
    state: Mutex<SubscriberState>,
    state_changed: Notify,
}

#[derive(Default)]
pub struct Hub {
    subscribers_by_topic: Mutex<HashMap<Topic, HashMap<Uuid, Arc<Subscriber>>>>,
    is_listening: watch::Sender<bool>,
}

impl Hub {
    pub fn route_change(&self, event: ChangeEvent) {
        let (topic, excluded_user_id) = match event.audience {
            Audience::User(id) => (Topic::User(id), None),
            Audience::Administrators { program_id, excluded_user_id } => {
                (Topic::Administrators(program_id), excluded_user_id)
            }
            Audience::Program(id) => (Topic::Program(id), None),
            Audience::Institution(id) => (Topic::Institution(id), None),
        };

        self.update_subscribers(topic, |state| {
            if state.user_id != excluded_user_id {
                state.changed_resources.insert(event.resource);
            }
        });
    }

    pub fn close_session(&self, session_id: Uuid) {
        self.update_subscribers(Topic::Session(session_id), |state| {
            state.close_cause = Some(CloseCause::Unauthenticated);
        });
    }

    pub fn mark_listening(&self) {
        self.is_listening.send_replace(true);
    }

    /// Closes every socket. A gap can hide an ended session as well as changes, so each client
    /// has to authenticate again, and then refetches.
    pub fn mark_interrupted(&self) {
        self.is_listening.send_replace(false);
        self.update_subscribers(Topic::Process, |state| {
            state.close_cause = Some(CloseCause::Interrupted);
        });
    }

    pub async fn wait_until_listening(&self) {
        // This fails only without a sender, and `self` holds it.
        let _ = self.is_listening.subscribe().wait_for(|is_listening| *is_listening).await;
    }

    fn update_subscribers(&self, topic: Topic, update_state: impl Fn(&mut SubscriberState)) {
        let subscribers_by_topic = lock_mutex(&self.subscribers_by_topic);
        for subscriber in subscribers_by_topic.get(&topic).into_iter().flat_map(HashMap::values) {
            update_state(&mut lock_mutex(&subscriber.state));
            subscriber.state_changed.notify_one();
        }
    }
}

/// One socket's registration with the hub. It ends when dropped.
pub struct Subscription {
    id: Uuid,
    hub: Arc<Hub>,
    subscriber: Arc<Subscriber>,
    topics: Vec<Topic>,
}

impl Subscription {
    pub fn new(hub: Arc<Hub>, session_id: Uuid) -> Self {
        let mut subscription =
            Self { id: Uuid::new_v4(), hub, subscriber: Arc::default(), topics: Vec::new() };
        subscription.add_topic(Topic::Process);
        subscription.add_topic(Topic::Session(session_id));
        subscription
    }

    pub fn join_audiences(&mut self, user: &CurrentUser) {
        lock_mutex(&self.subscriber.state).user_id = Some(user.id);

        self.add_topic(Topic::User(user.id));
        self.add_topic(Topic::Program(user.program_id));
        self.add_topic(Topic::Institution(user.institution_id));
        if let Some(program_id) = user.get_administered_program_id() {
            self.add_topic(Topic::Administrators(program_id));
        }
    }

    /// Waits for the resources that changed since the previous call. It is cancel safe.
    pub async fn receive_changes(&self) -> Result<Vec<Resource>, CloseCause> {
        loop {
            self.subscriber.state_changed.notified().await;

            let mut state = lock_mutex(&self.subscriber.state);
            if let Some(cause) = state.close_cause {
                return Err(cause);
            }
            if !state.changed_resources.is_empty() {
                return Ok(state.changed_resources.drain().collect());
            }
        }
    }

    fn add_topic(&mut self, topic: Topic) {
        let mut subscribers_by_topic = lock_mutex(&self.hub.subscribers_by_topic);
        subscribers_by_topic.entry(topic).or_default().insert(self.id, self.subscriber.clone());
        self.topics.push(topic);
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut subscribers_by_topic = lock_mutex(&self.hub.subscribers_by_topic);
        for topic in &self.topics {
            let subscribers = subscribers_by_topic.entry(*topic).or_default();
            subscribers.remove(&self.id);
            if subscribers.is_empty() {
                subscribers_by_topic.remove(topic);
            }
        }
    }
}

/// The guarded collections stay valid after a panic, so poisoning is ignored.
fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}

#[cfg(test)]
mod tests {
    use super::*;

    const PROGRAM_ID: Uuid = Uuid::nil();

    fn subscribe_member(hub: &Arc<Hub>) -> Subscription {
        let user = CurrentUser {
            id: Uuid::new_v4(),
            session_id: Uuid::new_v4(),
            institution_id: Uuid::new_v4(),
            program_id: PROGRAM_ID,
            display_name: String::new(),
            roles: Vec::new(),
            pgy_level: None,
            time_zone: chrono_tz::UTC,
            names_changed_at: chrono::Utc::now(),
        };
        let mut subscription = Subscription::new(hub.clone(), user.session_id);
        subscription.join_audiences(&user);
        subscription
    }

    #[actix_web::test]
    async fn coalesces_the_changes_of_a_stalled_subscriber_while_others_receive_each() {
        let hub = Arc::default();
        let (stalled, active) = (subscribe_member(&hub), subscribe_member(&hub));
        let event =
            ChangeEvent { resource: Resource::Users, audience: Audience::Program(PROGRAM_ID) };

        for _ in 0..1_000 {
            hub.route_change(event);
            assert_eq!(active.receive_changes().await, Ok(vec![Resource::Users]));
        }

        assert_eq!(stalled.receive_changes().await, Ok(vec![Resource::Users]));
    }

    #[test]
    fn keeps_nothing_of_a_dropped_subscription() {
        let hub = Arc::default();

        drop(subscribe_member(&hub));

        assert!(lock_mutex(&hub.subscribers_by_topic).is_empty());
    }
}
