openapi: 3.0.3
info:
  title: Tramo API
  version: 1.0.0
  description: >-
    Instants are UTC. Optional properties are omitted, never null. Every request checks the current
    membership.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report whether requests can be served
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /auth/code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Send a single-use link and code by e-mail
      description: The response is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
      responses:
        '202':
          description: Accepted.
        default:
          $ref: '#/components/responses/ProblemResponse'
  /auth/open:
    get:
      operationId: getSignInPage
      tags: [auth]
      summary: 'Show the page that opens tramo://sign-in; consumes nothing'
      security: []
      parameters:
        - name: token
          in: query
          required: true
          schema:
            type: string
            maxLength: 200
        - name: purpose
          in: query
          schema:
            $ref: '#/components/schemas/CodePurpose'
      responses:
        '200':
          description: Success.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/ProblemResponse'
  /auth/register:
    post:
      operationId: register
      tags: [auth]
      summary: Create an account with a verified e-mail address
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterRequest'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /auth/link:
    post:
      operationId: exchangeLink
      tags: [auth]
      summary: Sign in with a link token or code
      description: 'A valid credential without an account is a 409 account_required, and stays valid for register.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkRequest'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Rotate the refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: Revoke the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/ProblemResponse'
  /me:
    get:
      operationId: getProfile
      tags: [account]
      summary: Get the signed-in user
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/ProblemResponse'
    put:
      operationId: updateProfile
      tags: [account]
      summary: Change the name and language
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /me/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Change the password and revoke other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordInput'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/ProblemResponse'
  /me/deletion-preview:
    get:
      operationId: previewDeletion
      tags: [account]
      summary: List what a deletion request would remove
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /me/deletion-request:
    post:
      operationId: requestDeletion
      tags: [account]
      summary: Request the deletion of the account and its data
      responses:
        '202':
          description: Accepted.
        default:
          $ref: '#/components/responses/ProblemResponse'
  /events:
    get:
      operationId: subscribeToEvents
      tags: [sync]
      summary: Open a WebSocket of ServerEvent messages
      description: 'The client offers two subprotocols, "tramo" and its access token.'
      responses:
        '101':
          description: Switching protocols.
        default:
          $ref: '#/components/responses/ProblemResponse'
  /projects:
    get:
      operationId: listProjects
      tags: [projects]
      summary: 'List the projects of the user, accepting pending invitations'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectList'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}':
    put:
      operationId: saveProject
      tags: [projects]
      summary: Create or edit a project
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
        - $ref: '#/components/parameters/KeptKeys'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectAccess'
        default:
          $ref: '#/components/responses/ProblemResponse'
    delete:
      operationId: deleteProject
      tags: [projects]
      summary: Delete a project in which no other user has records
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}/report-settings':
    put:
      operationId: saveReportSettings
      tags: [projects]
      summary: Set the layout of deliverables
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
        - $ref: '#/components/parameters/KeptKeys'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportSettings'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}/logos/{party}':
    put:
      operationId: uploadLogo
      tags: [projects]
      summary: Set a logo (JPEG or PNG)
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - name: party
          in: path
          required: true
          schema:
            type: string
            enum: [contractor, client]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/ProblemResponse'
    delete:
      operationId: deleteLogo
      tags: [projects]
      summary: Remove a logo
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - name: party
          in: path
          required: true
          schema:
            type: string
            enum: [contractor, client]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}/changes':
    get:
      operationId: listChanges
      tags: [sync]
      summary: Read a page of the change feed
      description: >-
        Without since, the pages are a snapshot with the newest records first, after which the cursor
        continues in commit order. A 410 cursor_expired requires a new snapshot.
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - name: since
          in: query
          schema:
            type: string
            maxLength: 500
        - name: pendingCount
          in: query
          schema:
            type: integer
            minimum: 0
            description: Pending records and photos of this project on the device.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}/alignment/preview':
    post:
      operationId: previewAlignment
      tags: [alignment]
      summary: Parse and calibrate an alignment without storing it
      parameters:
        - $ref: '#/components/parameters/EntityId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AlignmentUpload'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlignmentPreview'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}/alignment':
    put:
      operationId: saveAlignment
      tags: [alignment]
      summary: Set the alignment
      parameters:
        - $ref: '#/components/parameters/EntityId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AlignmentUpload'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/ProblemResponse'
    get:
      operationId: getAlignment
      tags: [alignment]
      summary: Get the calibrated alignment
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alignment'
        default:
          $ref: '#/components/responses/ProblemResponse'
    delete:
      operationId: deleteAlignment
      tags: [alignment]
      summary: Remove the alignment
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}/members':
    get:
      operationId: listMembers
      tags: [members]
      summary: List members with their last sync
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipList'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/projects/{id}/invitations':
    post:
      operationId: inviteMember
      tags: [members]
      summary: 'Invite a member, or a removed member again'
      parameters:
        - $ref: '#/components/parameters/EntityId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/memberships/{id}/resend':
    post:
      operationId: resendInvitation
      tags: [members]
      summary: Send an invitation again
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '202':
          description: Accepted.
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/memberships/{id}/role':
    put:
      operationId: changeRole
      tags: [members]
      summary: Change the role of a member
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/memberships/{id}':
    delete:
      operationId: removeMember
      tags: [members]
      summary: 'Remove a member, cancel an invitation or leave the project'
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/catalogs/{id}':
    put:
      operationId: saveCatalog
      tags: [catalogs]
      summary: Create or edit a catalog and some of its items
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
        - $ref: '#/components/parameters/KeptKeys'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CatalogInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogResult'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/templates/{id}':
    put:
      operationId: saveTemplate
      tags: [templates]
      summary: Create or edit a template and its draft
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
        - $ref: '#/components/parameters/KeptKeys'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/template-versions/{id}':
    put:
      operationId: publishTemplateVersion
      tags: [templates]
      summary: Publish an immutable version and clear the draft
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateVersionInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublishResult'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/records/{id}':
    get:
      operationId: getRecord
      tags: [records]
      summary: Get a record
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
        default:
          $ref: '#/components/responses/ProblemResponse'
    put:
      operationId: saveRecord
      tags: [records]
      summary: Save or submit a record
      description: >-
        An updatedAt that differs from the stored one is a 409 with the server copy. A record that the server
        lacks is created, unless it was deleted.
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordResult'
        default:
          $ref: '#/components/responses/ProblemResponse'
    delete:
      operationId: deleteRecord
      tags: [records]
      summary: Delete a draft of the user
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
        - name: updatedAt
          in: query
          description: updatedAt of the copy that the user saw. A mismatch is a 409 with the server copy.
          schema:
            type: string
            format: date-time
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/records/{id}/photos':
    post:
      operationId: uploadPhoto
      tags: [records]
      summary: Upload a photo or signature that the record lists
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - name: photoId
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUploadResult'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/records/{id}/review':
    post:
      operationId: reviewRecord
      tags: [records]
      summary: Approve or return a submitted record
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/records/{id}/exclusion':
    put:
      operationId: setRecordExclusion
      tags: [records]
      summary: 'Exclude a record from queries and deliverables, or include it again'
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExclusionInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/records/{id}/history':
    get:
      operationId: getRecordHistory
      tags: [records]
      summary: 'List the events of a record, oldest first'
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordHistory'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /queries/run:
    post:
      operationId: runQuery
      tags: [queries]
      summary: 'Count, page and aggregate records'
      description: An agent receives only their own records.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueryRequest'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueryResult'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/saved-queries/{id}':
    put:
      operationId: saveQuery
      tags: [queries]
      summary: Create or edit a saved query
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedQueryInput'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedQuery'
        default:
          $ref: '#/components/responses/ProblemResponse'
    delete:
      operationId: deleteSavedQuery
      tags: [queries]
      summary: Delete a saved query
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/OperationId'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/ProblemResponse'
  /deliverables/preview:
    post:
      operationId: previewDeliverable
      tags: [deliverables]
      summary: Count what a deliverable would hold
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeliverablePreviewRequest'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliverablePreview'
        default:
          $ref: '#/components/responses/ProblemResponse'
  /deliverables:
    post:
      operationId: createDeliverable
      tags: [deliverables]
      summary: Queue a deliverable
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeliverableInput'
      responses:
        '202':
          description: Accepted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliverableJob'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/deliverables/{id}':
    get:
      operationId: getDeliverable
      tags: [deliverables]
      summary: Get a deliverable job
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliverableJob'
        default:
          $ref: '#/components/responses/ProblemResponse'
    delete:
      operationId: deleteDeliverable
      tags: [deliverables]
      summary: Delete a job with its files and links
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/deliverables/{id}/retry':
    post:
      operationId: retryDeliverable
      tags: [deliverables]
      summary: Queue a failed job again
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliverableJob'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/deliverables/{id}/link/extension':
    post:
      operationId: extendDeliverableLink
      tags: [deliverables]
      summary: Move the expiry of the links to one year from now
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliverableJob'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/deliverables/{id}/link':
    delete:
      operationId: revokeDeliverableLink
      tags: [deliverables]
      summary: Revoke the links permanently
      parameters:
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliverableJob'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/files/{key}':
    get:
      operationId: getFile
      tags: [files]
      summary: 'Download a photo, signature, logo or deliverable file'
      parameters:
        - name: key
          in: path
          required: true
          schema:
            type: string
            maxLength: 200
        - name: rendition
          in: query
          schema:
            type: string
            enum: [thumbnail, print]
      responses:
        '200':
          description: Success.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/files/{key}/link':
    post:
      operationId: createFileLink
      tags: [files]
      summary: Get the share URL of a deliverable file
      parameters:
        - name: key
          in: path
          required: true
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/shared/{token}/files/{key}':
    get:
      operationId: getSharedFile
      tags: [files]
      summary: Open a deliverable file without an account
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            maxLength: 200
        - name: key
          in: path
          required: true
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: Success.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/ProblemResponse'
  '/shared/{token}/photos/{id}':
    get:
      operationId: getSharedPhoto
      tags: [files]
      summary: Open a watermarked photo of a deliverable without an account
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            maxLength: 200
        - $ref: '#/components/parameters/EntityId'
      responses:
        '200':
          description: Success.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/ProblemResponse'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    EntityId:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    OperationId:
      name: Idempotency-Key
      in: header
      required: true
      description: The operationId of a queued write. A replay returns the original outcome.
      schema:
        $ref: '#/components/schemas/Id'
    KeptKeys:
      name: keep
      in: query
      description: >-
        The properties of the body that the user did not edit. An existing entity keeps its values for them,
        so that a queued edit does not undo that of another user.
      explode: false
      schema:
        type: array
        x-go-type-skip-optional-pointer: true
        maxItems: 10
        items:
          type: string
  responses:
    ProblemResponse:
      description: The request was rejected or failed.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
  schemas:
    Id:
      type: string
      description: Lowercase UUID.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    FieldKey:
      type: string
      description: 'Stable across versions, unless the type, catalog or unit of the field changes.'
      pattern: '^[A-Za-z0-9_-]{1,64}$'
    LocalDate:
      type: string
      description: Wall-clock date.
      pattern: '^\d{4}-\d{2}-\d{2}$'
    Decimal:
      type: string
      description: Exact decimal number with a point and no exponent.
    Email:
      type: string
      maxLength: 254
      description: Case and surrounding spaces are ignored.
    Language:
      type: string
      enum: [en, es]
    Role:
      type: string
      enum: [admin, supervisor, agent]
    MembershipStatus:
      type: string
      enum: [invited, active, removed]
    RecordStatus:
      type: string
      enum: [draft, submitted, returned, approved]
    PdfLayout:
      type: string
      enum: [table, card, photoSheet]
    FieldType:
      type: string
      enum: [text, number, date, time, list, multiList, coordinates, photo, signature]
    DeliverableFormat:
      type: string
      enum: [pdf, xlsx, kml]
    DeliverableStatus:
      type: string
      enum: [queued, running, done, failed]
    ProblemCode:
      type: string
      enum:
        [
          invalid_request,
          validation_failed,
          payload_too_large,
          limit_exceeded,
          unauthorized,
          invalid_credentials,
          invalid_code,
          invalid_refresh_token,
          account_required,
          account_exists,
          forbidden,
          not_found,
          conflict,
          record_locked,
          invalid_transition,
          already_member,
          last_administrator,
          sole_administrator,
          project_has_records,
          cursor_expired,
          invalid_image,
          hash_mismatch,
          no_records,
          too_many_records,
          too_many_photos,
          too_much_content,
          records_changed,
          link_revoked,
          invalid_alignment,
          rate_limited,
          storage_full,
          unavailable,
          internal,
        ]
    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_short,
          too_long,
          below_minimum,
          above_maximum,
          too_few_photos,
          too_many_photos,
          latitude_out_of_range,
          longitude_out_of_range,
          unknown_field,
          unknown_catalog_item,
          catalog_required,
          min_above_max,
          duplicate,
          invalid_condition,
          invalid_formula,
        ]
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          type: string
          description: >-
            Property name, or values.<fieldKey> for a record value or photo field, or
            fields.<fieldKey>.<property> for a template field.
        code:
          $ref: '#/components/schemas/FieldErrorCode'
        limit:
          type: number
          format: double
          description: The bound that was crossed.
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [status, code, title]
      properties:
        status:
          type: integer
        code:
          $ref: '#/components/schemas/ProblemCode'
        title:
          type: string
        detail:
          type: string
          description: Technical English; the app shows a translation of code instead.
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        limit:
          type: integer
        count:
          type: integer
        projectIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
          description: 'With sole_administrator, the projects that need another administrator.'
        record:
          allOf:
            - $ref: '#/components/schemas/Record'
          description: 'With a 409 on a record, the server copy.'
        alignmentError:
          $ref: '#/components/schemas/AlignmentError'
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
    User:
      type: object
      required: [id, email, displayName, language, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        email:
          type: string
        displayName:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        createdAt:
          type: string
          format: date-time
        deletionRequestedAt:
          type: string
          format: date-time
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
    CodePurpose:
      type: string
      description: The screen that the link opens in the app. It does not restrict what the code can do.
      enum: [register, signIn, resetPassword]

    CodeRequest:
      type: object
      required: [email, language]
      properties:
        purpose:
          $ref: '#/components/schemas/CodePurpose'
        email:
          $ref: '#/components/schemas/Email'
        language:
          $ref: '#/components/schemas/Language'
    RegisterRequest:
      type: object
      required: [displayName, password, language]
      properties:
        token:
          type: string
          maxLength: 200
          description: 'Token of the sign-in link. Send it, or email and code.'
        email:
          $ref: '#/components/schemas/Email'
        code:
          type: string
          maxLength: 20
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        password:
          type: string
          maxLength: 200
          description: 8 characters to 72 bytes.
        language:
          $ref: '#/components/schemas/Language'
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          type: string
          maxLength: 200
    LinkRequest:
      type: object
      properties:
        token:
          type: string
          maxLength: 200
          description: 'Token of the sign-in link. Send it, or email and code.'
        email:
          $ref: '#/components/schemas/Email'
        code:
          type: string
          maxLength: 20
        newPassword:
          type: string
          maxLength: 200
          description: Resets the password and revokes other sessions.
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          maxLength: 200
    ProfileInput:
      type: object
      required: [displayName, language]
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        language:
          $ref: '#/components/schemas/Language'
    PasswordInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          maxLength: 200
        newPassword:
          type: string
          maxLength: 200
    DeletionImpact:
      type: object
      required:
        [projectId, projectName, recordCount, photoCount, deliverableCount, isSoleAdministrator]
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        projectName:
          type: string
        recordCount:
          type: integer
        photoCount:
          type: integer
        deliverableCount:
          type: integer
        isSoleAdministrator:
          type: boolean
    DeletionPreview:
      type: object
      required: [projects, deletesAt]
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/DeletionImpact'
        deletesAt:
          type: string
          format: date-time
    SignOff:
      type: object
      required: [role, name, title]
      properties:
        role:
          type: string
          enum: [prepared, reviewed, approved]
        name:
          type: string
          maxLength: 100
        title:
          type: string
          maxLength: 100
    ReportSettings:
      type: object
      required: [language, paperSize, contractorName, clientName, signOffs]
      properties:
        language:
          $ref: '#/components/schemas/Language'
        paperSize:
          type: string
          enum: [letter, a4]
        contractorName:
          type: string
          maxLength: 200
        clientName:
          type: string
          maxLength: 200
        signOffs:
          type: array
          items:
            $ref: '#/components/schemas/SignOff'
          maxItems: 3
    ProjectInput:
      type: object
      required: [name, contractNumber, timeZone]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        contractNumber:
          type: string
          minLength: 1
          maxLength: 100
        roadName:
          type: string
          maxLength: 200
        kmStart:
          type: number
          format: double
          minimum: 0
          maximum: 100000
        kmEnd:
          type: number
          format: double
          minimum: 0
          maximum: 100000
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: IANA zone of date filters and deliverables.
        language:
          allOf:
            - $ref: '#/components/schemas/Language'
          description: Report language of a new project.
    Project:
      type: object
      required: [id, name, contractNumber, timeZone, ownerId, createdAt, reportSettings]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
          minLength: 1
          maxLength: 200
        contractNumber:
          type: string
          minLength: 1
          maxLength: 100
        roadName:
          type: string
          maxLength: 200
        kmStart:
          type: number
          format: double
          minimum: 0
          maximum: 100000
        kmEnd:
          type: number
          format: double
          minimum: 0
          maximum: 100000
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: IANA zone of date filters and deliverables.
        ownerId:
          $ref: '#/components/schemas/Id'
        createdAt:
          type: string
          format: date-time
        reportSettings:
          $ref: '#/components/schemas/ReportSettings'
        contractorLogoKey:
          type: string
        clientLogoKey:
          type: string
        alignmentId:
          allOf:
            - $ref: '#/components/schemas/Id'
          description: Changes whenever the alignment is replaced.
    ProjectAccess:
      type: object
      required: [project, membershipId, role]
      properties:
        project:
          $ref: '#/components/schemas/Project'
        membershipId:
          $ref: '#/components/schemas/Id'
        role:
          $ref: '#/components/schemas/Role'
    ProjectList:
      type: object
      required: [projects, epoch]
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectAccess'
        epoch:
          type: string
          description: Changes when the database is restored.
    Membership:
      type: object
      required: [id, projectId, role, status, invitedEmail]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        userId:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        invitedEmail:
          type: string
        lastSyncAt:
          type: string
          format: date-time
          description: Current in listMembers; does not advance the change feed.
        pendingCount:
          type: integer
          description: As last reported by the device.
    MembershipList:
      type: object
      required: [memberships]
      properties:
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
    InvitationInput:
      type: object
      required: [email, role]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        role:
          $ref: '#/components/schemas/Role'
    RoleInput:
      type: object
      required: [role, previousRole]
      properties:
        role:
          $ref: '#/components/schemas/Role'
        previousRole:
          allOf:
            - $ref: '#/components/schemas/Role'
          description: A mismatch is a 409.
    CatalogItemInput:
      type: object
      required: [code, label, active]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
        label:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
    CatalogInput:
      type: object
      required: [projectId, name, items]
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
          minLength: 1
          maxLength: 200
        items:
          type: array
          items:
            $ref: '#/components/schemas/CatalogItemInput'
          maxItems: 10000
          description: 'Items to add or update, by code. Other items are kept.'
    Catalog:
      type: object
      required: [id, projectId, name]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
    CatalogItem:
      type: object
      required: [catalogId, code, label, active, order]
      properties:
        catalogId:
          $ref: '#/components/schemas/Id'
        code:
          type: string
        label:
          type: string
        active:
          type: boolean
        order:
          type: integer
          description: Insertion order.
    CatalogResult:
      type: object
      required: [catalog, items]
      properties:
        catalog:
          $ref: '#/components/schemas/Catalog'
        items:
          type: array
          items:
            $ref: '#/components/schemas/CatalogItem'
          description: 'The items of the request, as stored.'
    Condition:
      type: object
      description: Shows the field only when an earlier field satisfies the comparison.
      required: [fieldKey, operator]
      properties:
        fieldKey:
          $ref: '#/components/schemas/FieldKey'
        operator:
          type: string
          enum: [is, isNot, above, below]
        code:
          type: string
          maxLength: 64
          description: Operand for a list or multi-list field.
        number:
          type: number
          format: double
          description: Operand for a number field.
    Formula:
      type: object
      description: 'Calculates the field from earlier number fields, rounding half away from zero.'
      required: [operator, fieldKeys, decimals]
      properties:
        operator:
          type: string
          enum: [product, sum]
        fieldKeys:
          type: array
          items:
            $ref: '#/components/schemas/FieldKey'
          maxItems: 20
        constant:
          type: number
          format: double
        decimals:
          type: integer
          minimum: 0
          maximum: 6
    Field:
      type: object
      required: [key, label, type, required, order]
      properties:
        key:
          $ref: '#/components/schemas/FieldKey'
        label:
          type: string
          maxLength: 200
        type:
          $ref: '#/components/schemas/FieldType'
        required:
          type: boolean
        order:
          type: integer
          minimum: 0
        catalogId:
          $ref: '#/components/schemas/Id'
        min:
          type: number
          format: double
        max:
          type: number
          format: double
        unit:
          type: string
          maxLength: 20
        condition:
          $ref: '#/components/schemas/Condition'
        formula:
          $ref: '#/components/schemas/Formula'
    TemplateInput:
      type: object
      required: [projectId, name, pdfLayout, photosPerPage, archived]
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
          minLength: 1
          maxLength: 200
        pdfLayout:
          $ref: '#/components/schemas/PdfLayout'
        photosPerPage:
          type: integer
          minimum: 1
          maximum: 6
        archived:
          type: boolean
        draftFields:
          type: array
          items:
            $ref: '#/components/schemas/Field'
          maxItems: 200
          description: Unpublished edit. Absent when the template has no draft.
        draftBaseVersionId:
          allOf:
            - $ref: '#/components/schemas/Id'
          description: The current version when the draft started.
    Template:
      type: object
      required: [id, projectId, name, pdfLayout, photosPerPage, archived, currentVersion]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
          minLength: 1
          maxLength: 200
        pdfLayout:
          $ref: '#/components/schemas/PdfLayout'
        photosPerPage:
          type: integer
          minimum: 1
          maximum: 6
        archived:
          type: boolean
        draftFields:
          type: array
          items:
            $ref: '#/components/schemas/Field'
          maxItems: 200
          description: Unpublished edit. Absent when the template has no draft.
        draftBaseVersionId:
          allOf:
            - $ref: '#/components/schemas/Id'
          description: The current version when the draft started.
        currentVersion:
          type: integer
          description: 0 until the first publish.
        currentVersionId:
          $ref: '#/components/schemas/Id'
    TemplateVersionInput:
      type: object
      required: [templateId, fields]
      properties:
        templateId:
          $ref: '#/components/schemas/Id'
        baseVersionId:
          allOf:
            - $ref: '#/components/schemas/Id'
          description: The current version when the edit started.
        fields:
          type: array
          items:
            $ref: '#/components/schemas/Field'
          maxItems: 200
    TemplateVersion:
      type: object
      required: [id, templateId, version, fields, publishedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        templateId:
          $ref: '#/components/schemas/Id'
        version:
          type: integer
        fields:
          type: array
          items:
            $ref: '#/components/schemas/Field'
        publishedAt:
          type: string
          format: date-time
    PublishResult:
      type: object
      required: [template, templateVersion]
      properties:
        template:
          $ref: '#/components/schemas/Template'
        templateVersion:
          $ref: '#/components/schemas/TemplateVersion'
        supersededVersion:
          type: integer
          description: A version that was published after baseVersionId.
    Position:
      type: object
      required: [lat, lng]
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        accuracyMeters:
          type: number
          format: double
          minimum: 0
    CatalogChoice:
      type: object
      required: [code, label]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
        label:
          type: string
          maxLength: 200
          description: The server replaces it with the catalog label when the record is written.
    FieldValue:
      type: object
      description: >-
        Holds the one property that matches the field type. Photos and signatures are listed in the photos of
        the record.
      properties:
        text:
          type: string
        number:
          type: number
          format: double
        date:
          type: string
        time:
          type: string
          description: 'Wall-clock HH:mm.'
        choices:
          type: array
          items:
            $ref: '#/components/schemas/CatalogChoice'
          maxItems: 10000
          description: Exactly one for a list field.
        position:
          $ref: '#/components/schemas/Position'
    FieldValues:
      type: object
      description: By field key. An empty field has no entry.
      additionalProperties:
        $ref: '#/components/schemas/FieldValue'
    Side:
      type: string
      description: Relative to increasing km.
      enum: [left, right]
    LinearReference:
      type: object
      description: 'Position relative to the alignment, computed on the device.'
      required: [isKmAutomatic, offsetMeters]
      properties:
        isKmAutomatic:
          type: boolean
        offsetMeters:
          type: number
          format: double
          minimum: 0
        side:
          $ref: '#/components/schemas/Side'
    PhotoInput:
      type: object
      required: [id, fieldKey, sha256, width, height]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        fieldKey:
          $ref: '#/components/schemas/FieldKey'
        sha256:
          type: string
          description: Hash of the uploaded bytes.
          pattern: '^[0-9a-f]{64}$'
        width:
          type: integer
          minimum: 1
        height:
          type: integer
          minimum: 1
        takenAt:
          type: string
          format: date-time
          description: Absent for a gallery photo without an EXIF time.
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        caption:
          type: string
          maxLength: 200
    Photo:
      type: object
      required: [id, fieldKey, sha256, width, height]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        fieldKey:
          $ref: '#/components/schemas/FieldKey'
        sha256:
          type: string
          description: Hash of the uploaded bytes.
          pattern: '^[0-9a-f]{64}$'
        width:
          type: integer
          minimum: 1
        height:
          type: integer
          minimum: 1
        takenAt:
          type: string
          format: date-time
          description: Absent for a gallery photo without an EXIF time.
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        caption:
          type: string
          maxLength: 200
        remoteKey:
          type: string
          description: Present once the file is stored. Key for getFile.
        hasClockError:
          type: boolean
          description: takenAt is after the upload time.
    RecordInput:
      type: object
      required: [projectId, templateVersionId, values, status, photos, createdAt]
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        templateVersionId:
          $ref: '#/components/schemas/Id'
        values:
          $ref: '#/components/schemas/FieldValues'
        km:
          type: number
          format: double
        kmEnd:
          type: number
          format: double
          description: 'End of the kilometer range, for work along the road.'
        linearReference:
          $ref: '#/components/schemas/LinearReference'
        status:
          type: string
          description: draft saves without submitting; a returned record stays returned.
          enum: [draft, submitted]
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PhotoInput'
          maxItems: 200
          description: 'Photos and signatures, in display order.'
        createdAt:
          type: string
          format: date-time
          description: Device time.
        updatedAt:
          type: string
          format: date-time
          description: updatedAt of the server copy that the edit started from. Absent for a new record.
    Record:
      type: object
      required:
        [
          id,
          projectId,
          templateVersionId,
          values,
          templateId,
          templateVersion,
          title,
          authorId,
          authorName,
          status,
          photos,
          createdAt,
          receivedAt,
          updatedAt,
          sequence,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        templateVersionId:
          $ref: '#/components/schemas/Id'
        values:
          $ref: '#/components/schemas/FieldValues'
        km:
          type: number
          format: double
        kmEnd:
          type: number
          format: double
          description: 'End of the kilometer range, for work along the road.'
        linearReference:
          $ref: '#/components/schemas/LinearReference'
        templateId:
          $ref: '#/components/schemas/Id'
        templateVersion:
          type: integer
        recordNumber:
          type: integer
        title:
          type: string
        authorId:
          $ref: '#/components/schemas/Id'
        authorName:
          type: string
        status:
          $ref: '#/components/schemas/RecordStatus'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        createdAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        hasClockError:
          type: boolean
          description: 'The device time was implausible, so createdAt equals receivedAt.'
        updatedAt:
          type: string
          format: date-time
          description: 'Issued by the server in whole milliseconds, strictly increasing per record.'
        sequence:
          type: integer
          format: int64
          description: 'Feed position of this copy. Of two copies in one epoch, the higher is newer.'
        submittedAt:
          type: string
          format: date-time
        reviewedAt:
          type: string
          format: date-time
        reviewerName:
          type: string
        returnComment:
          type: string
        exclusionReason:
          type: string
          description: Present while the record is excluded from queries and deliverables.
    RecordResult:
      type: object
      required: [record, missingPhotoIds]
      properties:
        record:
          $ref: '#/components/schemas/Record'
        missingPhotoIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
    PhotoUploadResult:
      type: object
      required: [remoteKey]
      properties:
        remoteKey:
          type: string
    ReviewInput:
      type: object
      required: [decision, updatedAt]
      properties:
        decision:
          type: string
          enum: [approve, return]
        comment:
          type: string
          maxLength: 2000
          description: Required to return.
        updatedAt:
          type: string
          format: date-time
          description: updatedAt of the copy that the reviewer saw.
    ExclusionInput:
      type: object
      required: [excluded]
      properties:
        excluded:
          type: boolean
        reason:
          type: string
          maxLength: 2000
          description: Required to exclude.
    ValueChange:
      type: object
      required: [field]
      properties:
        field:
          type: string
          description: 'A field key, km or kmEnd. A photo or signature field has its photo count in number.'
        before:
          $ref: '#/components/schemas/FieldValue'
        after:
          $ref: '#/components/schemas/FieldValue'
    RecordEvent:
      type: object
      required: [type, actorName, occurredAt]
      properties:
        type:
          type: string
          enum: [created, submitted, returned, approved, excluded, included]
        actorName:
          type: string
          description: Empty after the deletion of the account.
        occurredAt:
          type: string
          format: date-time
        comment:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ValueChange'
          description: 'On a resubmission, the differences from the previous submission.'
    RecordHistory:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/RecordEvent'
    DatePreset:
      type: string
      enum: [today, last7Days, last30Days, thisMonth, lastMonth]
    DateFilter:
      type: object
      description: Inclusive days in the project time zone. A preset replaces from and to.
      required: [basis]
      properties:
        basis:
          type: string
          enum: [created, approved]
        preset:
          $ref: '#/components/schemas/DatePreset'
        from:
          $ref: '#/components/schemas/LocalDate'
        to:
          $ref: '#/components/schemas/LocalDate'
    CatalogFilter:
      type: object
      description: Matches a record whose field holds any of the codes.
      required: [fieldKey, codes]
      properties:
        fieldKey:
          $ref: '#/components/schemas/FieldKey'
        codes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          maxItems: 200
    QueryFilters:
      type: object
      description: A record must satisfy every filter. An empty list is no filter.
      properties:
        templateIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
          maxItems: 200
        statuses:
          type: array
          items:
            $ref: '#/components/schemas/RecordStatus'
          maxItems: 4
          description: Absent or empty matches every status except draft.
        date:
          $ref: '#/components/schemas/DateFilter'
        kmFrom:
          type: number
          format: double
        kmTo:
          type: number
          format: double
          description: The inclusive range matches on overlap with km..kmEnd.
        authorIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
          maxItems: 200
        catalogValues:
          type: array
          items:
            $ref: '#/components/schemas/CatalogFilter'
          maxItems: 20
        text:
          type: string
          maxLength: 200
          description: >-
            Every word must occur in the title, record number, author or text and list values, ignoring case
            and accents.
        excluded:
          type: boolean
          description: true matches only excluded records; otherwise they never match.
    QuerySort:
      type: string
      description: Records without a km sort last; ties sort by id.
      enum: [newest, oldest, kmAscending, kmDescending]
    QueryRequest:
      type: object
      required: [projectId, filters]
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        filters:
          $ref: '#/components/schemas/QueryFilters'
        sort:
          $ref: '#/components/schemas/QuerySort'
        limit:
          type: integer
          minimum: 0
          maximum: 200
          description: Default 50.
        cursor:
          type: string
          maxLength: 500
        includeAggregates:
          type: boolean
    StatusCount:
      type: object
      required: [status, count]
      properties:
        status:
          $ref: '#/components/schemas/RecordStatus'
        count:
          type: integer
    CatalogCount:
      type: object
      required: [templateId, fieldKey, code, label, count]
      properties:
        templateId:
          $ref: '#/components/schemas/Id'
        fieldKey:
          type: string
        code:
          type: string
        label:
          type: string
        count:
          type: integer
    NumberSummary:
      type: object
      required: [templateId, fieldKey, count, sum, mean, min, max]
      properties:
        templateId:
          $ref: '#/components/schemas/Id'
        fieldKey:
          type: string
        count:
          type: integer
        sum:
          $ref: '#/components/schemas/Decimal'
        mean:
          $ref: '#/components/schemas/Decimal'
        min:
          $ref: '#/components/schemas/Decimal'
        max:
          $ref: '#/components/schemas/Decimal'
    QuantityTotal:
      type: object
      description: Total of a number field that has a unit.
      required: [templateId, fieldKey, unit, approved, unapproved]
      properties:
        templateId:
          $ref: '#/components/schemas/Id'
        fieldKey:
          type: string
        unit:
          type: string
        groupFieldKey:
          type: string
          description: 'With code and label, the catalog value of a subtotal. Absent on the template total.'
        code:
          type: string
        label:
          type: string
        approved:
          $ref: '#/components/schemas/Decimal'
        unapproved:
          $ref: '#/components/schemas/Decimal'
    WeekCount:
      type: object
      required: [weekStart, count]
      properties:
        weekStart:
          allOf:
            - $ref: '#/components/schemas/LocalDate'
          description: A Monday.
        count:
          type: integer
    KmBin:
      type: object
      required: [kmStart, kmEnd, count]
      properties:
        kmStart:
          type: number
          format: double
        kmEnd:
          type: number
          format: double
        count:
          type: integer
    QueryAggregates:
      type: object
      required: [statusCounts, catalogCounts, numberSummaries, quantityTotals, weekCounts, kmBins]
      properties:
        statusCounts:
          type: array
          items:
            $ref: '#/components/schemas/StatusCount'
        catalogCounts:
          type: array
          items:
            $ref: '#/components/schemas/CatalogCount'
        numberSummaries:
          type: array
          items:
            $ref: '#/components/schemas/NumberSummary'
        quantityTotals:
          type: array
          items:
            $ref: '#/components/schemas/QuantityTotal'
        weekCounts:
          type: array
          items:
            $ref: '#/components/schemas/WeekCount'
        kmBins:
          type: array
          items:
            $ref: '#/components/schemas/KmBin'
    QueryResult:
      type: object
      required: [count, records]
      properties:
        count:
          type: integer
        records:
          type: array
          items:
            $ref: '#/components/schemas/Record'
        nextCursor:
          type: string
        aggregates:
          $ref: '#/components/schemas/QueryAggregates'
    SavedQueryInput:
      type: object
      required: [projectId, name, filters]
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
          minLength: 1
          maxLength: 200
        filters:
          $ref: '#/components/schemas/QueryFilters'
    SavedQuery:
      type: object
      required: [id, projectId, name, filters, createdBy]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        filters:
          $ref: '#/components/schemas/QueryFilters'
        createdBy:
          $ref: '#/components/schemas/Id'
    DeliverablePreviewRequest:
      type: object
      required: [projectId, queryFilters]
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        queryFilters:
          $ref: '#/components/schemas/QueryFilters'
    DeliverablePreview:
      type: object
      required:
        [
          recordCount,
          photoCount,
          missingPhotoCount,
          withoutCoordinatesCount,
          omittedSubmittedCount,
          omittedReturnedCount,
        ]
      properties:
        recordCount:
          type: integer
        photoCount:
          type: integer
        missingPhotoCount:
          type: integer
        withoutCoordinatesCount:
          type: integer
        omittedSubmittedCount:
          type: integer
          description: Submitted records that only the status filter leaves out.
        omittedReturnedCount:
          type: integer
    DeliverableInput:
      type: object
      required: [id, projectId, queryFilters, format]
      properties:
        id:
          allOf:
            - $ref: '#/components/schemas/Id'
          description: Generated by the device; repeating it returns the same job.
        projectId:
          $ref: '#/components/schemas/Id'
        queryFilters:
          $ref: '#/components/schemas/QueryFilters'
        format:
          $ref: '#/components/schemas/DeliverableFormat'
    DeliverableFile:
      type: object
      required: [key, name, sizeBytes]
      properties:
        key:
          type: string
        name:
          type: string
        sizeBytes:
          type: integer
          format: int64
    DeliverableNote:
      type: object
      required: [code, count]
      properties:
        code:
          type: string
          enum: [records_without_coordinates, missing_photos, records_deleted]
        count:
          type: integer
    DeliverableJob:
      type: object
      required:
        [
          id,
          projectId,
          queryFilters,
          format,
          status,
          name,
          progress,
          recordCount,
          files,
          notes,
          createdByName,
          createdAt,
          linkExpiresAt,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        queryFilters:
          $ref: '#/components/schemas/QueryFilters'
        format:
          $ref: '#/components/schemas/DeliverableFormat'
        status:
          $ref: '#/components/schemas/DeliverableStatus'
        name:
          type: string
          description: File name without volume or extension.
        progress:
          type: number
          format: double
          minimum: 0
          maximum: 1
        recordCount:
          type: integer
        fileKey:
          type: string
          description: Key of the first file.
        files:
          type: array
          items:
            $ref: '#/components/schemas/DeliverableFile'
          description: One per volume.
        notes:
          type: array
          items:
            $ref: '#/components/schemas/DeliverableNote'
        error:
          $ref: '#/components/schemas/ProblemCode'
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        linkExpiresAt:
          type: string
          format: date-time
        linkRevokedAt:
          type: string
          format: date-time
        withdrawnAt:
          type: string
          format: date-time
          description: The files were removed with the data of a deleted account.
    ShareLink:
      type: object
      required: [url, expiresAt]
      properties:
        url:
          type: string
        expiresAt:
          type: string
          format: date-time
    Tombstone:
      type: object
      required: [entity, id]
      properties:
        entity:
          type: string
          enum: [record, savedQuery, deliverableJob, membership]
        id:
          $ref: '#/components/schemas/Id'
    ChangePage:
      type: object
      required:
        [
          cursor,
          hasMore,
          epoch,
          memberships,
          catalogs,
          catalogItems,
          templates,
          templateVersions,
          records,
          savedQueries,
          deliverableJobs,
          tombstones,
        ]
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        epoch:
          type: string
        project:
          $ref: '#/components/schemas/Project'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
          description: An agent receives only their own.
        catalogs:
          type: array
          items:
            $ref: '#/components/schemas/Catalog'
        catalogItems:
          type: array
          items:
            $ref: '#/components/schemas/CatalogItem'
        templates:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        templateVersions:
          type: array
          items:
            $ref: '#/components/schemas/TemplateVersion'
        records:
          type: array
          items:
            $ref: '#/components/schemas/Record'
        savedQueries:
          type: array
          items:
            $ref: '#/components/schemas/SavedQuery'
        deliverableJobs:
          type: array
          items:
            $ref: '#/components/schemas/DeliverableJob'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        hasOlderRecords:
          type: boolean
          description: 'On the last page of a snapshot, true when it left records out.'
    ServerEvent:
      type: object
      description: 'WebSocket message. The device responds by reading the change feed, which also carries job status.'
      required: [type, projectId]
      properties:
        type:
          type: string
          enum: [projectChanged]
        projectId:
          $ref: '#/components/schemas/Id'
    AlignmentUpload:
      type: object
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: 'KML, KMZ, GeoJSON or GPX.'
        postsCsv:
          type: string
          description: 'Reference posts: km, latitude and longitude.'
        routeIndex:
          type: integer
          description: Choice among the routes of the preview.
        isReversed:
          type: boolean
          description: 'Ignored when posts calibrate the line, since they set its direction.'
    AlignmentError:
      type: object
      required: [code]
      properties:
        code:
          type: string
          enum:
            [
              unsupported_format,
              no_line,
              too_large,
              too_many_vertices,
              gap,
              branch,
              overlap,
              invalid_coordinates,
              invalid_posts,
              posts_off_line,
              posts_inconsistent,
              calibration_required,
              range_mismatch,
              route_required,
            ]
        lineNumber:
          type: integer
          description: Line of postsCsv.
        position:
          $ref: '#/components/schemas/Position'
        distanceMeters:
          type: number
          format: double
    AlignmentRoute:
      type: object
      required: [name, lengthMeters, outline]
      properties:
        name:
          type: string
        lengthMeters:
          type: number
          format: double
        outline:
          type: array
          items:
            $ref: '#/components/schemas/Position'
          description: Simplified for drawing.
    ReferencePost:
      type: object
      required: [km, lat, lng, isUsed]
      properties:
        km:
          type: number
          format: double
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        issue:
          type: string
          description: Why the post disagrees with the line or its neighbors.
          enum: [off_line, out_of_order, spacing]
        isUsed:
          type: boolean
    AlignmentSummary:
      type: object
      required: [outline, lengthMeters, kmStart, kmEnd, calibration, posts]
      properties:
        outline:
          type: array
          items:
            $ref: '#/components/schemas/Position'
          description: 'Simplified for drawing, in order of increasing km.'
        lengthMeters:
          type: number
          format: double
        kmStart:
          type: number
          format: double
        kmEnd:
          type: number
          format: double
        calibration:
          type: string
          enum: [posts, projectRange]
        posts:
          type: array
          items:
            $ref: '#/components/schemas/ReferencePost'
    AlignmentPreview:
      type: object
      required: [routes]
      properties:
        routes:
          type: array
          items:
            $ref: '#/components/schemas/AlignmentRoute'
          description: More than one requires routeIndex.
        summary:
          allOf:
            - $ref: '#/components/schemas/AlignmentSummary'
          description: Absent until a route is chosen.
    Alignment:
      type: object
      required: [id, summary, vertices]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        summary:
          $ref: '#/components/schemas/AlignmentSummary'
        vertices:
          type: array
          items:
            type: number
            format: double
          description: 'Flat triples of lat, lng and calibrated km.'
