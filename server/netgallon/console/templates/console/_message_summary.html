{%- if message.kind == "agent_joined" %}{{ message.sender_name }} joined
{%- elif message.kind == "agent_left" %}{{ message.sender_name }} left
{%- elif message.kind == "closed" %}{{ message.sender_name }} closed the chat
{%- else %}{{ message.sender_name }}: {{ message.body | truncate(120) }}
{%- endif -%}
